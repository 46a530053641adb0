import assert from 'node:assert/strict';
import type { Section } from '../../../../contract/records';
import type { World } from './world';

/** Follows each body, all of which are unique, to judge lost text and false conflicts. */
export function createOracle(world: World) {
  const parentByBody = new Map<string, string | undefined>();
  const discardedBodies = new Set<string>();
  const falseConflicts: string[] = [];
  let hasRestoredBackup = false;

  function descendsFrom(body: string | undefined, ancestor: string): boolean {
    return (
      body !== undefined && (body === ancestor || descendsFrom(parentByBody.get(body), ancestor))
    );
  }

  world.account.onWrite = (writes) => {
    const { records } = world.account.getData();
    for (const { id, record, upsertVersions } of writes) {
      const copy = record as Section | null;
      const previous = records.get(id);
      const isServerWrite = upsertVersions.server !== previous?.upsertVersions.server;
      if (!copy?.conflictOfSectionId || !isServerWrite) continue;
      if (copy.body === (previous?.record as Section | undefined)?.body) continue;
      const original = writes.find((write) => write.id === copy.conflictOfSectionId)
        ?.record as Section | null;
      if (
        original &&
        (descendsFrom(original.body, copy.body) || descendsFrom(copy.body, original.body))
      ) {
        falseConflicts.push(`${copy.body} / ${original.body}`);
      }
    }
  };

  return {
    /** Returns a new body that a user typed over `replacedBody`. */
    createBody(replacedBody?: string) {
      // Lengths vary, because a full account accepts only a body that does not grow.
      const body = `body ${parentByBody.size}${'.'.repeat(parentByBody.size % 4)}`;
      parentByBody.set(body, replacedBody);
      if (replacedBody) discardedBodies.add(replacedBody);
      return body;
    },
    discardBody: (body: string) => void discardedBodies.add(body),
    /** From here on, a conflict copy need not come from concurrent edits. */
    recordBackupRestore() {
      if (!hasRestoredBackup)
        assert.deepEqual(falseConflicts, [], `False conflicts: ${falseConflicts}`);
      hasRestoredBackup = true;
    },
    async assertGuarantees() {
      await world.assertConverged();
      for (const device of world.devices) {
        const visibleBodies = new Set(await device.user.readVisibleBodies());
        const lostBodies = [...world.savedBodies].filter(
          (body) => !discardedBodies.has(body) && !visibleBodies.has(body),
        );
        assert.deepEqual(lostBodies, [], `Lost text: ${lostBodies}`);
      }
      if (!hasRestoredBackup)
        assert.deepEqual(falseConflicts, [], `False conflicts: ${falseConflicts}`);
    },
  };
}

export type Oracle = ReturnType<typeof createOracle>;
