import type { ErrorEvent } from '@sentry/react-native';

/**
 * Rebuilds `event` from an allow-list. An error's message is dropped, because a library can quote
 * a note, a label or a document path in it; the type and the stack trace locate the fault.
 */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const {
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts,
  } = event;
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: {
      os: { name: contexts?.os?.name, version: contexts?.os?.version },
      device: { model: contexts?.device?.model },
    },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map((frame) => ({
            filename: frame.filename,
            abs_path: frame.abs_path,
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
            in_app: frame.in_app,
          })),
        },
      })),
    },
  };
}
