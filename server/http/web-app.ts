import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { ApiError } from '../api-error';

/** Metro puts an MD5 content hash in file names; recognizer files are in versioned directories. */
const IMMUTABLE_PATH = /[.-][0-9a-f]{32}[.@]|^recognizer[/\\].+[/\\]/;

function isPageRequest({ method, headers, url }: FastifyRequest): boolean {
  const hasExtension = /^[^?]*\.\w+(\?|$)/.test(url);
  return (
    (method === 'GET' || method === 'HEAD') &&
    Boolean(headers.accept?.includes('text/html')) &&
    !hasExtension
  );
}

/** Serves `webDirectory`, with index.html for every page path, and answers the rest with 404. */
export async function registerWebApp(
  server: FastifyInstance,
  webDirectory: string | null,
): Promise<void> {
  if (webDirectory) {
    await server.register(fastifyStatic, {
      root: webDirectory,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, filePath) {
        const isImmutable = IMMUTABLE_PATH.test(path.relative(webDirectory, filePath));
        response.setHeader('vary', 'accept-encoding');
        response.setHeader(
          'cache-control',
          isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }
  server.setNotFoundHandler((request, reply) => {
    if (webDirectory && isPageRequest(request)) return reply.status(200).sendFile('index.html');
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
}
