/** Socket errors, and the SQLSTATEs of a broken, refused or shut-down connection. */
const CONNECTION_ERROR_CODE =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN|08\w{3}|53300|57P0\d)$/;
/** The pg package gives these errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .+ not queryable)/;

/** Returns whether `error`, or an error that caused it, means that PostgreSQL is unreachable. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  return (
    ('code' in error && CONNECTION_ERROR_CODE.test(String(error.code))) ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isConnectionError(error.cause)
  );
}
