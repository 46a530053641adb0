import type { FastifyBaseLogger } from 'fastify';

import type { Repository, Stores } from '../repository';

/** The `event` field of the log line from which a restore repeats the deletion. */
export const ACCOUNT_DELETED_EVENT = 'account_deleted';

/** Returns false when no account has `userId`. */
export async function deleteUser({ users, files }: Stores, userId: string): Promise<boolean> {
  if (!(await users.lock(userId))) return false;
  // Left to the cascade, gigabytes of files would be deleted in one long statement.
  await files.delete(userId, await files.listAttachmentIds(userId));
  await users.delete(userId);
  return true;
}

/** Deletes everything that is stored for `email`. An address without an account is not an error. */
export async function deleteAccount(
  repository: Repository,
  email: string,
  logger: FastifyBaseLogger,
): Promise<void> {
  const userId = await repository.runTransaction(async (stores) => {
    await stores.emailLinks.deleteByEmail(email);
    const user = await stores.users.findByEmail(email);
    if (user) await deleteUser(stores, user.id);
    return user?.id;
  });
  if (!userId) return;
  // A restore depends on this line, so only the level `silent` suppresses it.
  const level = logger.level === 'silent' ? 'silent' : 'info';
  logger.child({}, { level }).info({ event: ACCOUNT_DELETED_EVENT, userId }, 'Account deleted');
  repository.events.publish({ type: 'accessChanged', userId });
}
