import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrubEvent';

/** Reports uncaught errors, and those passed to `captureException`. Without `dsn` it is a no-op. */
export function createCrashReporter(dsn) {
  if (!dsn) return { captureException() {} };

  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Breadcrumbs hold URLs, log lines and control labels. This limit also reaches the native
    // SDKs, whose crash reports bypass `beforeBreadcrumb` and `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return { captureException: (error) => Sentry.captureException(error) };
}
