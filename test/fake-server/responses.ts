import type { Page } from '@/api/pagination';
import type { ErrorCode, FieldErrorCode } from '@/api/schema';
import { ApiError } from '@/lib/errors';

const DEFAULT_PAGE_SIZE = 50;

export function throwProblem(status: number, code: ErrorCode): never {
  throw new ApiError({ status, code, detail: code });
}

export function throwFieldError(field: string, code: FieldErrorCode): never {
  const detail = `${field}: ${code}`;
  throw new ApiError({
    status: 422,
    code: 'validation_failed',
    detail,
    errors: [{ field, code, detail }],
  });
}

export function buildPage<Item>(
  rows: Item[],
  query: { limit?: number | null; cursor?: string | null } = {},
): Page<Item> {
  const start = Number(query.cursor ?? 0);
  const end = start + (query.limit ?? DEFAULT_PAGE_SIZE);
  return { items: rows.slice(start, end), nextCursor: end < rows.length ? String(end) : null };
}

export function getCurrentTime(): string {
  return new Date().toISOString();
}
