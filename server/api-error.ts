import type { ErrorCode } from '../contract/api-constants';

/** An error that is answered with its `code`. `message` is sent to the client and may be logged. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: { cause?: unknown; retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Keeps only the code of `cause`, since a driver's message can quote an address or a value. */
export function createOutageError(service: string, cause: unknown): ApiError {
  const causeCode = (cause as { code?: string }).code ?? 'connection lost';
  return new ApiError('service_unavailable', `${service} is unavailable (${causeCode})`, { cause });
}
