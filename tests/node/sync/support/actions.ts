import { isLive } from '../../../../app/data/selectors';
import { DAY_MS, DELETED_RETENTION_MS } from '../../../../contract/limits';
import type { Device } from './device';
import type { Oracle } from './oracle';
import type { AnyRecord } from './user';

type Action = (device: Device, oracle: Oracle) => unknown;
type Visible = ReturnType<Device['user']['listVisible']>;

const AUTOSAVE_DELAY_MS = 500;

/** Builds an action on one random record of those that `select` returns, if there is one. */
function onVisible<T>(
  select: (visible: Visible) => readonly T[],
  act: (record: T, device: Device, oracle: Oracle) => unknown,
): Action {
  return (device, oracle) => {
    const record = device.world.random.pickItem(select(device.user.listVisible()));
    if (record) act(record, device, oracle);
  };
}

function listAll({
  tabs,
  notes,
  sections,
  attachments,
}: ReturnType<Device['user']['listRecords']>) {
  return [...tabs, ...notes, ...sections, ...attachments];
}

function onDeleted(act: (record: AnyRecord, device: Device, oracle: Oracle) => void): Action {
  return (device, oracle) => {
    device.database.flushInput();
    const deleted = listAll(device.user.listRecords()).filter((record) => !isLive(record));
    const record = device.world.random.pickItem(deleted);
    if (record) act(record, device, oracle);
  };
}

const typeBody = onVisible(
  ({ sections }) => sections,
  (section, { user, database, world }, oracle) => {
    user.typeBody(section, oracle.createBody(section.body));
    world.scheduler.startTimer(database.flushInput, AUTOSAVE_DELAY_MS);
  },
);

const deleteRecord = onVisible(listAll, (record, { user, database }, oracle) => {
  database.flushInput();
  const bodiesBefore = user.listVisible().sections;
  user.deleteRecord(record);
  const remainingIds = new Set(user.listVisible().sections.map(({ id }) => id));
  for (const { id, body } of bodiesBefore) if (!remainingIds.has(id)) oracle.discardBody(body);
});

const resolveConflict = onVisible(
  ({ sections }) => sections.filter(({ conflictOfSectionId }) => conflictOfSectionId),
  (copy, { user, database, world }, oracle) => {
    database.flushInput();
    const original = user.listVisible().sections.find(({ id }) => id === copy.conflictOfSectionId);
    if (!original || world.random.getBoolean(0.5)) {
      return user.updateRecord(copy, { conflictOfSectionId: null });
    }
    user.updateRecord(original, { body: oracle.createBody(original.body) });
    user.deleteRecord(copy);
    oracle.discardBody(copy.body);
  },
);

/** Each action with its relative weight. */
export const ACTIONS: Record<string, [number, Action]> = {
  typeBody: [24, typeBody],
  deleteRecord: [7, deleteRecord],
  resolveConflict: [3, resolveConflict],
  createTab: [2, ({ user, world }) => user.createTab(`Tab ${world.random.getInteger(3)}`)],
  createNote: [
    6,
    onVisible(
      ({ tabs }) => tabs,
      (tab, { user }, oracle) => user.createNote(tab.id, oracle.createBody()),
    ),
  ],
  createSection: [
    3,
    onVisible(
      ({ notes }) => notes,
      (note, { user }, oracle) => user.createSection(note.id, oracle.createBody()),
    ),
  ],
  attachFile: [
    1,
    onVisible(
      ({ notes }) => notes,
      (note, { user, world }) => user.attachFile(note.id, world.createId()),
    ),
  ],
  moveNote: [
    5,
    onVisible(
      ({ notes }) => notes,
      (note, { user, world }) =>
        user.updateRecord(note, { tabId: world.random.pickItem(user.listVisible().tabs)!.id }),
    ),
  ],
  editField: [
    5,
    onVisible(
      ({ tabs, notes, sections }) => [...tabs, ...notes, ...sections],
      (record, { user, world: { random } }) => {
        const text = `Text ${random.getInteger(100)}`;
        const values = {
          name: text,
          title: text,
          heading: text,
          position: random.getInteger(4),
          color: random.getInteger(8),
          archivedAt: random.pickItem([null, 1]),
        };
        const [field, value] = random.pickItem(
          Object.entries(values).filter(([key]) => key in record),
        )!;
        user.updateRecord(record, { [field]: value });
      },
    ),
  ],
  restoreRecord: [4, onDeleted((record, { user }) => user.restoreRecord(record))],
  deleteForever: [3, onDeleted((record, { user }) => user.deleteForever(record))],
  purgeExpired: [
    2,
    onDeleted((record, { user, database }) => {
      if (record.deletedAt! + DELETED_RETENTION_MS < database.getCurrentTime())
        user.purgeLocally(record);
    }),
  ],

  toggleConnection: [
    6,
    ({ network, engine }) => {
      network.isOnline = !network.isOnline;
      engine?.syncNow();
    },
  ],
  toggleStorageFull: [
    2,
    ({ world: { account } }) => (account.quotaBytes = account.quotaBytes === 0 ? Infinity : 0),
  ],
  syncNow: [4, ({ engine }) => engine?.syncNow()],
  retryFailed: [2, ({ engine }) => engine?.retryFailed()],
  toggleForeground: [1, ({ engine, world }) => engine?.setForeground(world.random.getBoolean(0.6))],
  signIn: [10, (device) => device.engine ?? device.signIn()],
  signOut: [1, (device) => device.signOut()],
  crash: [
    3,
    (device) => {
      device.crash();
      return device.launch();
    },
  ],
  skewClock: [
    1,
    (device) =>
      (device.clockSkewMs = device.world.random.pickItem([-DAY_MS, -2000, 0, 2000, DAY_MS])!),
  ],
  skip31Days: [
    1,
    ({ world }) => {
      world.skippedMs += 31 * DAY_MS;
      return world.account.runPurgeJob();
    },
  ],
};
