const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** A frame as Hermes and V8 print it: `    at name (file:line:column)`. */
const STACK_FRAME_PATTERN = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

/**
 * Returns an error with only the type and the stack frames of `thrownValue`. Its message, cause and
 * other properties are dropped, because any of them can quote what the user wrote.
 */
export function sanitizeError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) {
    return new Error(`thrown value is not an Error, type=${typeof thrownValue}`);
  }
  const name = ERROR_NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : 'Error';
  // Crashlytics uploads the message but not the name.
  const sanitizedError = new Error(name);
  sanitizedError.stack = [name, ...listStackFrames(thrownValue)].join('\n');
  return sanitizedError;
}

/** Skips the lines of the message, which starts the stack and can itself look like frames. */
function listStackFrames({ message, stack = '' }: Error): string[] {
  const messageLineCount = String(message).split('\n').length;
  return stack
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}
