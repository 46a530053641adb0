import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

import { ApiError } from '../api-error';
import type { Configuration } from '../configuration';
import { isLoopbackHost } from '../network';

const PERMISSIONS_POLICY = 'camera=(self), microphone=(), geolocation=(), payment=(), usb=()';

/** Adds the security headers and, when `publicUrl` uses https, refuses remote plaintext requests. */
export async function registerSecurity(
  server: FastifyInstance,
  { publicUrl }: Configuration,
): Promise<void> {
  const isTlsRequired = publicUrl.startsWith('https:');

  await server.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // Text recognition compiles WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web injects style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        mediaSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        workerSrc: ["'self'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isTlsRequired,
    xFrameOptions: { action: 'deny' },
  });

  server.addHook('onRequest', async (request, reply) => {
    reply.raw.setHeader('permissions-policy', PERMISSIONS_POLICY);
    reply.raw.setHeader('cache-control', 'no-store');
    if (!isTlsRequired || request.protocol === 'https') return;
    // Load balancers probe /health directly, without TLS.
    if (request.routeOptions.url !== '/health' && !isLoopbackHost(request.ip)) {
      throw new ApiError('tls_required', `Requests must use ${publicUrl}`);
    }
  });
}
