import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';

import { pullQuerySchema, pushRequestSchema } from '../../contract/sync';
import { MAX_BATCH_BYTES } from '../../contract/sync-protocol';
import { getQuotaBytes } from '../account/quota';
import { getPrincipal, requireSyncAccess } from '../auth/authentication';
import type { ServerPlugin } from '../context';
import { pullPage } from './pull';
import { pushBatch, type PushContext } from './push';

const PUSH_BODY_LIMIT_BYTES = MAX_BATCH_BYTES + 64 * 1024;
/** The pages of a first sync are compressed; a single edit usually is not. */
const MIN_COMPRESSED_LENGTH = 16 * 1024;
const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 };

export const syncRoutes: ServerPlugin = async (server, context) => {
  const { repository, clock, configuration } = context;
  requireSyncAccess(server, context, 'syncRequestsPerUser');

  server.post(
    '/sync/push',
    { bodyLimit: PUSH_BODY_LIMIT_BYTES, schema: { body: pushRequestSchema } },
    async (request) => {
      const { user, entitlement, syncVersion, usedBytes, databaseGeneration } =
        getPrincipal(request);
      const pushContext: PushContext = {
        userId: user.id,
        account: { latestVersion: syncVersion, usedBytes },
        databaseGeneration,
        quotaBytes: getQuotaBytes(configuration, entitlement),
        now: clock.now(),
        createId: randomUUID,
      };
      return pushBatch(repository, pushContext, request.body);
    },
  );

  server.get('/sync/pull', { schema: { querystring: pullQuerySchema } }, async (request, reply) => {
    const { user, databaseGeneration } = getPrincipal(request);
    const json = await pullPage(repository, { userId: user.id, databaseGeneration }, request.query);
    reply.type('application/json; charset=utf-8');
    const acceptsGzip = /\bgzip\s*(,|$)/.test(request.headers['accept-encoding'] ?? '');
    if (json.length < MIN_COMPRESSED_LENGTH || !acceptsGzip) return json;
    const compressed = await promisify(gzip)(json, GZIP_OPTIONS);
    return reply.header('content-encoding', 'gzip').send(compressed);
  });
};
