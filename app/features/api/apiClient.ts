import type { ErrorResponse } from '../../../contract/api';
import type { ErrorCode } from '../../../contract/api-constants';
import type { AppRuntime } from '../../runtime/runtime';

const REQUEST_TIMEOUT_MS = 10_000;
const NO_CONTENT = 204;

/** `unreachable`: no valid response arrived. `no_server`: the build has no server address. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'no_server';

export class ApiError extends Error {
  constructor(
    /** The HTTP status, or 0 without a response. */
    readonly status: number,
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): boolean {
  return codes.some((code) => code === (error as Partial<ApiError> | null)?.code);
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** Sent as JSON. */
  body?: unknown;
  bearerToken?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** A body that is not an `ErrorResponse`, such as a proxy's page, gets the code `unreachable`. */
export function parseErrorResponse(status: number, body: string): ApiError {
  const fallback = new ApiError(status, 'unreachable', `The response has status ${status}`);
  try {
    const { code, message, retryAfterSeconds } = JSON.parse(body) as Partial<ErrorResponse>;
    if (typeof code !== 'string') return fallback;
    return new ApiError(status, code, message ?? fallback.message, retryAfterSeconds);
  } catch {
    return fallback;
  }
}

/** Resolves with the JSON body of a 2xx response. Every failure is an `ApiError`. */
export async function sendRequest<T = void>(
  runtime: AppRuntime,
  { method, path, body, bearerToken, timeoutMs = REQUEST_TIMEOUT_MS, signal }: ApiRequest,
): Promise<T> {
  const { apiBaseUrl } = runtime.services;
  if (apiBaseUrl === null) throw new ApiError(0, 'no_server', 'apiBaseUrl is null');

  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  const signals = signal ? [runtime.signal, signal] : [runtime.signal];
  signals.forEach((source) => source.addEventListener('abort', abortRequest));
  if (signals.some((source) => source.aborted)) abortRequest();
  try {
    const response = await fetch(`${apiBaseUrl}${path}`, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(bearerToken !== undefined && { Authorization: `Bearer ${bearerToken}` }),
      },
      body: JSON.stringify(body),
      credentials: 'include',
      signal: controller.signal,
    });
    if (!response.ok) throw parseErrorResponse(response.status, await response.text());
    return response.status === NO_CONTENT ? (undefined as T) : await response.json();
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(0, 'unreachable', `${method} ${path} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signals.forEach((source) => source.removeEventListener('abort', abortRequest));
  }
}
