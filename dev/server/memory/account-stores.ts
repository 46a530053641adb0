import type { UserRow, UserStore } from '../../../server/account/user-store';
import type { EmailLinkStore } from '../../../server/auth/email-link-store';
import type { SessionDetails, SessionRow, SessionStore } from '../../../server/auth/session-store';
import type { PurchaseRow, PurchaseStore } from '../../../server/billing/purchase-store';
import { sumUsedBytes } from './content-stores';
import type { OpenTable } from './tables';

export function getDatabaseGeneration(openTable: OpenTable): string {
  return openTable('databaseState').get('generation') ?? 'initial';
}

export function createMemoryUserStore(openTable: OpenTable): UserStore {
  const users = openTable('users');
  const findUser = (email: string): UserRow | undefined =>
    users.filter((user) => user.email === email)[0];
  return {
    findByEmail: async (email) => findUser(email),
    lock: async (id) => users.get(id),
    async findOrCreate(user) {
      const storedUser = findUser(user.email) ?? user;
      users.set(storedUser.id, storedUser);
      return storedUser;
    },
    update: async (id, fields) => users.update(id, fields),
    async delete(id) {
      users.delete(id);
      openTable('syncVersions').delete(id);
      for (const name of ['sessions', 'records', 'batches', 'files'] as const) {
        openTable(name).deleteWhere((row) => row.userId === id);
      }
      const purchases = openTable('purchases');
      for (const purchase of purchases.filter((row) => row.userId === id)) {
        purchases.update(purchase.id, { userId: null });
      }
    },
  };
}

export function createMemoryEmailLinkStore(openTable: OpenTable): EmailLinkStore {
  const links = openTable('emailLinks');
  return {
    insert: async (link) => links.set(link.tokenHash, link),
    findByTokenHash: async (tokenHash) => links.get(tokenHash),
    lockByChallenge: async (purpose, challenge) =>
      links.filter((link) => link.purpose === purpose && link.challenge === challenge),
    async countFailedAttempt(tokenHashes) {
      for (const link of links.filter(({ tokenHash }) => tokenHashes.includes(tokenHash))) {
        links.update(link.tokenHash, { failedAttemptCount: link.failedAttemptCount + 1 });
      }
    },
    delete: async (tokenHashes) => tokenHashes.forEach(links.delete),
    deleteByEmail: async (email) => links.deleteWhere((link) => link.email === email),
    deleteExpired: async (now) => links.deleteWhere((link) => link.expiresAt <= now),
  };
}

export function createMemorySessionStore(openTable: OpenTable): SessionStore {
  const sessions = openTable('sessions');
  const selectDetails = (predicate: (session: SessionRow) => boolean): SessionDetails[] =>
    sessions.filter(predicate).map((session) => ({
      session,
      user: openTable('users').get(session.userId) as UserRow,
      purchases: openTable('purchases').filter(({ userId }) => userId === session.userId),
      syncVersion: openTable('syncVersions').get(session.userId) ?? 0,
      usedBytes: sumUsedBytes(openTable, session.userId),
      databaseGeneration: getDatabaseGeneration(openTable),
    }));
  return {
    save: async (session) => sessions.set(session.id, session),
    lock: async (id) => sessions.get(id),
    findDetailsByAccessToken: async (hash) =>
      selectDetails((session) => session.accessTokenHash === hash)[0],
    listDetails: async (ids) => selectDetails((session) => ids.includes(session.id)),
    findByCustomer: async (customerId) =>
      sessions
        .filter((session) => session.customerId === customerId)
        .sort((left, right) => right.expiresAt - left.expiresAt)[0],
    async delete(id) {
      const session = sessions.get(id);
      sessions.delete(id);
      return session;
    },
    deleteOthers: async ({ id, userId }) =>
      sessions.deleteWhere((session) => session.userId === userId && session.id !== id),
    deleteExpired: async (now) => sessions.deleteWhere((session) => session.expiresAt <= now),
  };
}

export function createMemoryPurchaseStore(openTable: OpenTable): PurchaseStore {
  const purchases = openTable('purchases');
  const customerPurchaseIds = openTable('customerPurchaseIds');
  const selectPurchases = async (ids: string[] = []): Promise<PurchaseRow[]> =>
    ids.flatMap((id) => purchases.get(id) ?? []);
  return {
    listByUser: async (userId) => purchases.filter((purchase) => purchase.userId === userId),
    listByCustomer: (customerId) => selectPurchases(customerPurchaseIds.get(customerId)),
    lock: selectPurchases,
    async insert(purchase) {
      if (purchases.get(purchase.id)) return false;
      purchases.set(purchase.id, purchase);
      return true;
    },
    update: async (id, fields) => purchases.update(id, fields),
    async addCustomer(purchaseId, customerId) {
      const purchaseIds = customerPurchaseIds.get(customerId) ?? [];
      if (purchaseIds.includes(purchaseId)) return false;
      customerPurchaseIds.set(customerId, [...purchaseIds, purchaseId]);
      return true;
    },
  };
}
