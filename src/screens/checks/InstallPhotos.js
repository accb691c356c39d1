import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { PHOTO_KIND_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import { useConfirm } from '../../context/confirmation';
import { usePendingActions, useWorkspace } from '../../context/workspace';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { getPhotosQueryKey } from '../../queries/queryKeys';
import { applyPhotoActions } from '../../sync/pendingRecords';
import { generateId } from '../../utils/records';
import { PhotoSlot } from './PhotoSlot';

export function InstallPhotos({ mappingId, registration }) {
  const { api, queue } = useWorkspace();
  const confirm = useConfirm();
  const actions = usePendingActions();
  const { data, isLoadingError, refetch } = useFocusedQuery({
    queryKey: getPhotosQueryKey(mappingId),
    queryFn: () => api.listInstallPhotos(mappingId),
  });
  const photos = applyPhotoActions(data?.items ?? [], actions, mappingId);

  async function savePhoto(kind, file, previous) {
    await queue.enqueue({
      type: 'createInstallPhoto',
      recordId: generateId(),
      payload: { mappingId, kind },
      file,
      display: { subject: registration, kind },
    });
    // The earlier upload is obsolete, and would block this one if it has failed.
    if (previous?.isLocal) {
      await queue.discard(actions.find((action) => action.recordId === previous.id));
    }
  }

  async function deletePhoto({ id, kind }) {
    const isConfirmed = await confirm({
      title: `Delete the ${PHOTO_KIND_LABELS[kind].toLowerCase()} photo?`,
      message: `It will no longer be on the certificate for ${registration}.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await queue.enqueue({
        type: 'deleteInstallPhoto',
        recordId: id,
        payload: { mappingId, kind },
        display: { subject: registration, kind },
      });
    }
  }

  return (
    <>
      <SectionHeader title="Install photos" />
      {isLoadingError && (
        <Notice
          tone="neutral"
          title="Earlier photos didn't load"
          message="A new photo replaces any earlier one."
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      <View style={styles.slots}>
        {Object.entries(PHOTO_KIND_LABELS).map(([kind, label]) => {
          const photo = photos.find((other) => other.kind === kind);
          return (
            <PhotoSlot
              key={kind}
              label={label}
              photo={photo}
              onFile={(file) => savePhoto(kind, file, photo)}
              onDelete={() => deletePhoto(photo)}
            />
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
