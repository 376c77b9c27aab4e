import type { ErrorEvent } from '@sentry/react-native';
import { useSession } from '../../store/session';
import { ApiError } from '../api/errors';

/**
 * Keeps what is listed and nothing else, so that no later version of the SDK can add to it.
 * An error's message goes too: it can quote a name, an address or a whole answer.
 */
function withoutPersonalData(
  event: ErrorEvent,
  { originalException }: { originalException?: unknown },
): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const { userId } = useSession.getState();
  const value = originalException instanceof ApiError ? originalException.code : undefined;
  const values = event.exception?.values?.map(({ type: name, mechanism, stacktrace }) => ({
    type: name,
    value,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames?.map((frame) => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  }));
  return {
    ...{ type, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    exception: { values },
    user: userId ? { id: userId } : undefined,
  };
}

/** Without a DSN there is nowhere to report to, and the SDK is not even loaded. */
export async function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): Promise<void> {
  if (!dsn) return;
  const Sentry = await import('@sentry/react-native');
  Sentry.init({
    dsn,
    beforeSend: withoutPersonalData,
    // A crash in native code is reported by the native SDK, past `beforeSend`. These hold for it too.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
  });
  const nameUser = ({ userId }: { userId: string | null }) => Sentry.setUser(userId ? { id: userId } : null);
  nameUser(useSession.getState());
  useSession.subscribe(nameUser);
}
