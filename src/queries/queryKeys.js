export function getRecordQueryKey(resource, key) {
  return [resource.name, 'record', key];
}

export function getListQueryKey(resource, filters) {
  return [resource.name, 'list', filters];
}

export function getInstallCheckQueryKey(checkId) {
  return ['installCheck', checkId];
}

export function getPhotosQueryKey(mappingId) {
  return ['photos', mappingId];
}
