import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { ErrorResponse } from '../../contract/api';
import { ERROR_STATUS, type ErrorCode } from '../../contract/api-constants';
import { ApiError } from '../api-error';

const MAX_MESSAGE_LENGTH = 500;
const CODE_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

function createErrorResponse(error: FastifyError | ApiError): ErrorResponse {
  if (error instanceof ApiError) {
    return { code: error.code, message: error.message, retryAfterSeconds: error.retryAfterSeconds };
  }
  if (error.statusCode === undefined || error.statusCode >= 500) {
    return { code: 'internal_error', message: 'Unexpected server error' };
  }
  return {
    code: CODE_BY_STATUS[error.statusCode] ?? 'invalid_request',
    message: error.message.slice(0, MAX_MESSAGE_LENGTH),
  };
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response = createErrorResponse(error);
  const status = ERROR_STATUS[response.code];
  if (status >= 500) request.log.error({ err: error }, 'Request failed');
  if (response.retryAfterSeconds) reply.header('retry-after', response.retryAfterSeconds);
  reply.status(status).type('application/json').send(response);
}

/** Answers a request that the HTTP parser rejected, for which no `FastifyReply` exists. */
export function handleClientError(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable) {
    const code = error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 'request_timeout' : 'invalid_request';
    const status = ERROR_STATUS[code];
    const body = JSON.stringify({ code, message: `Unreadable HTTP request (${error.code})` });
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
