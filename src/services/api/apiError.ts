import { isAxiosError } from 'axios';

import { zHttpError } from './generated/zod.gen';

export interface ApiError {
  /** Null when the server sent no response. */
  status: number | null;
  /** The server's error code, or `network_error`, `timeout` or `unexpected_error`. */
  code: string;
  resetAt?: string;
  fieldErrors?: Record<string, string[]>;
}

const TIMEOUT_AXIOS_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

const DEFAULT_MESSAGES: Partial<Record<string, string>> = {
  network_error: 'Longeron can’t be reached. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  too_many_requests: 'Too many tries. Wait a few minutes, then try again.',
  not_found: 'That’s no longer there. It may have been removed on another device.',
};

/** Reads an error response. A body in another shape, as from a proxy, is `unexpected_error`. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const { data } = zHttpError.safeParse(body);
  return {
    status,
    code: data?.code ?? 'unexpected_error',
    resetAt: data?.resetAt ?? undefined,
    fieldErrors: data?.fieldErrors ?? undefined,
  };
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) return { status: null, code: 'unexpected_error' };
  if (error.response) return parseErrorResponse(error.response.status, error.response.data);
  const isTimeout = TIMEOUT_AXIOS_CODES.includes(error.code ?? '');
  return { status: null, code: isTimeout ? 'timeout' : 'network_error' };
}

/** Returns the text that the user reads for `error`, preferring `messagesByCode`. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Partial<Record<string, string>> = {},
): string {
  const { code } = toApiError(error);
  return messagesByCode[code] ?? DEFAULT_MESSAGES[code] ?? 'That didn’t work. Try again.';
}
