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

async function parseResponse<T>(response: Response): Promise<T> {
  if (response.ok) return response.status === NO_CONTENT ? (undefined as T) : response.json();
  // The error page of a proxy is not JSON.
  const body: Partial<ErrorResponse> | null = await response.json().catch(() => null);
  throw new ApiError(
    response.status,
    body?.code ?? 'unreachable',
    body?.message ?? `The response has status ${response.status}`,
    body?.retryAfterSeconds,
  );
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
    return await parseResponse<T>(response);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(0, 'unreachable', `${method} ${path} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
    signals.forEach((source) => source.removeEventListener('abort', abortRequest));
  }
}
