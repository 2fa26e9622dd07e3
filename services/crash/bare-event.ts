import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const ERROR_CLASS = /^\w*(Error|Exception|Rejection)$/;
const BUNDLE = /\.(js|bundle|jsbundle)$/;

/** Lines of a long message get parsed as frames, and a frame can name the page with its query. */
const isCode = ({ filename = '', lineno }: StackFrame, message = '') =>
  BUNDLE.test(filename) && lineno !== undefined && !new RegExp(`:0*${lineno}(?!\\d)`).test(message);

const bareFrame = (frame: StackFrame): StackFrame => ({
  filename: frame.filename,
  function: frame.function,
  lineno: frame.lineno,
  colno: frame.colno,
  in_app: frame.in_app,
});

const bareException = ({ type = '', value, mechanism, stacktrace }: Exception): Exception => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
  stacktrace: stacktrace && {
    frames: stacktrace.frames?.filter((frame) => isCode(frame, value)).map(bareFrame),
  },
});

/**
 * Where in the code an error arose, and nothing else. This lists what may leave, since no list
 * of what may not could be complete: even an error's message can quote the journal.
 */
export const bareEvent = (event: ErrorEvent): ErrorEvent => ({
  type: undefined,
  event_id: event.event_id,
  timestamp: event.timestamp,
  level: event.level,
  platform: event.platform,
  release: event.release,
  environment: event.environment,
  sdk: event.sdk,
  debug_meta: event.debug_meta,
  exception: { values: event.exception?.values?.map(bareException) },
});
