import type { Database } from '../database/schema';
import { matchAny } from '../database/sql-helpers';
import type { PurchaseStore } from './purchase-store';

export function createPostgresPurchaseStore(database: Database): PurchaseStore {
  return {
    listByUser: (userId) =>
      database.selectFrom('purchases').selectAll().where('userId', '=', userId).execute(),

    listByCustomer: (customerId) =>
      database
        .selectFrom('customerPurchases')
        .innerJoin('purchases', 'purchases.id', 'customerPurchases.purchaseId')
        .selectAll('purchases')
        .where('customerId', '=', customerId)
        .execute(),

    lock: (ids) =>
      database
        .selectFrom('purchases')
        .selectAll()
        .where('id', '=', matchAny(ids))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute(),

    async insert(purchase) {
      const result = await database
        .insertInto('purchases')
        .values(purchase)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return Boolean(result.numInsertedOrUpdatedRows);
    },

    async update(id, fields) {
      await database.updateTable('purchases').set(fields).where('id', '=', id).execute();
    },

    async addCustomer(purchaseId, customerId) {
      const result = await database
        .insertInto('customerPurchases')
        .values({ purchaseId, customerId })
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return Boolean(result.numInsertedOrUpdatedRows);
    },
  };
}
