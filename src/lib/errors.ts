import type { ErrorCode, FieldError, Problem } from '@/api/schema';
import { t } from '@/translations';

/** The server answered with problem details. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldError[];

  constructor({ status, code, detail, errors = [] }: Omit<Problem, 'title'>) {
    super(detail);
    this.status = status;
    this.code = code;
    this.fieldErrors = errors;
  }
}

/** No answer came from the server. It may or may not have processed the request. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns whether the server refused the request, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && ![401, 408, 429].includes(error.status);
}

/** Awaits a write. A rejection usually means that the cached record is stale, so it calls `reload`. */
export async function reloadOnRejection<Result>(request: Promise<Result>, reload: () => unknown) {
  try {
    return await request;
  } catch (error) {
    if (isRejection(error)) void reload();
    throw error;
  }
}

/** Awaits a deletion. A retry after a lost response finds the record already deleted. */
export async function ignoreNotFound(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}

/** A code that only a newer server knows gets the generic text. */
export function describeErrorCode(code: ErrorCode): string {
  return t([`errors.codes.${code}`, 'errors.unexpected']);
}

/** A code that only a newer server knows gets the generic text. */
export function describeFieldErrorCode(code: FieldError['code']): string {
  return t([`errors.fields.${code}`, 'errors.fields.invalid_value']);
}

/** Returns the text that tells a member what went wrong. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) return describeErrorCode(error.code);
  return t(error instanceof NetworkError ? 'errors.offline' : 'errors.unexpected');
}
