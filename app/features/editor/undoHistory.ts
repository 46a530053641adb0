import type { RecordChange } from '../../data/changes';
import { isLive } from '../../data/selectors';
import { createRuntimeSingleton } from '../../runtime/runtime';
import { listRecordIds, type UndoStep } from './undoSteps';

export type HistoryDirection = 'undo' | 'redo';

/** A step as JSON. A substring would keep its whole source text in memory; JSON is a copy. */
type SerializedStep = string;

const MAX_STEPS_PER_NOTE = 1000;
/** In UTF-16 code units, over all notes. */
const MAX_TOTAL_SIZE = 4_000_000;

function parseStep(serialized: SerializedStep): UndoStep {
  return JSON.parse(serialized) as UndoStep;
}

/** Returns the id of the note whose steps `change` can invalidate. */
function findAffectedNoteId({ entity, previous, next }: RecordChange): string | undefined {
  if (entity === 'note' && previous)
    return previous.title === next?.title ? undefined : previous.id;
  if (entity !== 'section' || !previous) return undefined;
  const isUnchanged =
    previous.body === next?.body &&
    previous.heading === next.heading &&
    isLive(previous) === isLive(next);
  return isUnchanged ? undefined : previous.noteId;
}

/** The undo and redo stacks of every note that was edited in this run. */
export class UndoHistory {
  /** Ordered from the least to the most recently edited note. */
  private readonly stacksByNoteId = new Map<string, Record<HistoryDirection, SerializedStep[]>>();
  private readonly trackedRecords = new WeakSet<object>();
  private totalSize = 0;

  constructor(private readonly maxTotalSize = MAX_TOTAL_SIZE) {}

  /** Returns a token for the step that `takeStep` would return. */
  peekStep(noteId: string, direction: HistoryDirection): string | undefined {
    return this.stacksByNoteId.get(noteId)?.[direction].at(-1);
  }

  /** Moves the top step to the opposite stack and returns it. */
  takeStep(noteId: string, direction: HistoryDirection): UndoStep | undefined {
    const stacks = this.stacksByNoteId.get(noteId);
    const serialized = stacks?.[direction].pop();
    if (!stacks || !serialized) return undefined;
    stacks[direction === 'undo' ? 'redo' : 'undo'].push(serialized);
    return parseStep(serialized);
  }

  addStep(noteId: string, step: UndoStep): void {
    const { undo = [], redo = [] } = this.stacksByNoteId.get(noteId) ?? {};
    const serialized = JSON.stringify(step);
    this.releaseSteps([...redo.splice(0), ...undo.splice(0, undo.length + 1 - MAX_STEPS_PER_NOTE)]);
    this.stacksByNoteId.delete(noteId);
    this.totalSize += serialized.length;
    for (const [otherNoteId, stacks] of this.stacksByNoteId) {
      if (this.totalSize <= this.maxTotalSize) break;
      this.releaseSteps([...stacks.undo, ...stacks.redo]);
      this.stacksByNoteId.delete(otherNoteId);
    }
    while (this.totalSize > this.maxTotalSize && undo.length > 0) {
      this.releaseSteps(undo.splice(0, 1));
    }
    undo.push(serialized);
    this.stacksByNoteId.set(noteId, { undo, redo });
  }

  removeLatestStep(noteId: string): void {
    this.releaseSteps(this.stacksByNoteId.get(noteId)?.undo.splice(-1) ?? []);
  }

  /** Declares that the steps account for the commit of `record`. */
  trackRecord(record: object): void {
    this.trackedRecords.add(record);
  }

  /** Drops the steps that would overwrite or delete what an untracked change wrote. */
  invalidateSteps(change: RecordChange): void {
    if (change.next && this.trackedRecords.delete(change.next)) return;
    const stacks = this.stacksByNoteId.get(findAffectedNoteId(change) ?? '');
    for (const stack of stacks ? [stacks.undo, stacks.redo] : []) {
      const invalidIds = new Set([change.id]);
      for (const [index, serialized] of [...stack.entries()].reverse()) {
        const recordIds = listRecordIds(parseStep(serialized));
        if (!recordIds.some((id) => invalidIds.has(id))) continue;
        // Deeper steps of these records start from a state that only this step could restore.
        recordIds.forEach((id) => invalidIds.add(id));
        this.releaseSteps(stack.splice(index, 1));
      }
    }
  }

  private releaseSteps(steps: SerializedStep[]): void {
    for (const serialized of steps) this.totalSize -= serialized.length;
  }
}

export const getUndoHistory = createRuntimeSingleton(({ database }) => {
  const history = new UndoHistory();
  database.addCommitInterceptor((changes) => {
    changes.forEach((change) => history.invalidateSteps(change));
    return undefined;
  });
  return history;
});
