import type { Database } from './database';

/**
 * Resolves with null once every earlier commit is stored, or with the error of the first attempt
 * that fails. `waitForWrites` would stay pending while the write is retried.
 */
export function waitForWriteAttempt(database: Database): Promise<Error | null> {
  return new Promise((resolve) => {
    const unsubscribe = database.status.subscribe(
      ({ writeError }) => writeError && resolve(writeError),
    );
    void database.waitForWrites().then(() => {
      unsubscribe();
      resolve(null);
    });
  });
}
