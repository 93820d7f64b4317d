import { ApiError } from '../../http/api-error';

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

/** The one refusal on which a device erases the account's stored data. */
export function createAccountDeletedError(): ApiError {
  return new ApiError(401, 'accountDeleted', 'This account has been deleted.');
}
