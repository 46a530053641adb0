import fastifyStatic from '@fastify/static';
import fastify from 'fastify';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** Serves a web build, without the API, on an ephemeral loopback port. */
export async function serveDirectory(
  directory: string,
): Promise<{ url: string; close(): Promise<void> }> {
  const root = path.resolve(__dirname, '../..', directory);
  if (!existsSync(root)) throw new Error(`${directory} does not exist; build it first`);
  const server = fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root });
  server.setNotFoundHandler((request, reply) =>
    request.headers.accept?.includes('text/html')
      ? reply.sendFile('index.html')
      : reply.code(404).send(),
  );
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), close: () => server.close() };
}
