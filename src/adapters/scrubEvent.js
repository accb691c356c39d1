const EVENT_FIELDS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'environment',
  'release',
  'dist',
  'sdk',
  'debug_meta',
];

const SENSITIVE_PATTERNS = {
  jsonObject: /\{.*\}/gs,
  quotedText: /"[^"]*"/g,
  url: /\b[a-z]+:\/\/\S+|\b(?:geo|mailto|tel):\S+/gi,
  queryString: /\?\w+=\S*/g,
  bearerToken: /\bBearer \S+/gi,
  jwt: /\beyJ[\w.-]+/g,
  email: /\S+@\S+/g,
  serialOrRegistration: /\b(?=[\w-]*\d)(?=[\w-]*[a-z])[\w-]{4,}/gi,
  phoneOrOtherNumber: /\+?\d[\d ().-]{2,}\d/g,
};

/**
 * Returns a copy of a Sentry `event` without tokens or personal data. It copies known fields only,
 * so that a field added by a later SDK version is not sent unreviewed.
 */
export function scrubEvent(event) {
  const { contexts = {}, exception, message } = event;
  return {
    ...pickFields(event, EVENT_FIELDS),
    message: message && redactText(message),
    exception: exception && { values: exception.values.map(scrubException) },
    contexts: {
      app: pickFields(contexts.app, ['app_version', 'app_build', 'in_foreground']),
      device: pickFields(contexts.device, ['manufacturer', 'model', 'memory_size', 'free_storage']),
      os: pickFields(contexts.os, ['name', 'version']),
    },
  };
}

function scrubException(exception) {
  return {
    ...pickFields(exception, ['type', 'stacktrace']),
    mechanism: exception.mechanism && pickFields(exception.mechanism, ['type', 'handled']),
    value: exception.value && redactText(exception.value),
  };
}

function redactText(text) {
  return Object.values(SENSITIVE_PATTERNS).reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[redacted]'),
    text,
  );
}

function pickFields(object, fields) {
  return Object.fromEntries(Object.entries(object ?? {}).filter(([key]) => fields.includes(key)));
}
