import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { createLocalDatabase } from './localDatabase';
import { getBandPrefix, getBandsPrefix, getBandTables } from './storedFormats';

const SCOPE = { userId: 'user', bandId: 'band' };
const table = getBandTables(SCOPE).drafts;

const readEntries = async (database) => [...(await database.readTable(table)).records];

async function createDatabaseWithFailedWrite() {
  const storage = Object.assign(createMemoryStorage(), { isFull: true });
  const database = createLocalDatabase(storage, jest.fn());
  database.bufferRecords(table, [['first', 1]]);
  await readEntries(database);
  storage.isFull = false;
  return database;
}

describe('a failed background write', () => {
  test('is retried with the next one', async () => {
    const database = await createDatabaseWithFailedWrite();

    database.bufferRecords(table, [['second', 2]]);

    expect(Object.fromEntries(await readEntries(database))).toEqual({ first: 1, second: 2 });
  });

  test('does not replace a later write of the same record', async () => {
    const database = await createDatabaseWithFailedWrite();

    await database.writeRecords(table, [['first', 3]]);
    database.bufferRecords(table, [['second', 2]]);

    expect(await database.readRecord(table, 'first')).toBe(3);
  });

  test('does not bring cleared data back', async () => {
    const database = await createDatabaseWithFailedWrite();

    await database.clearPrefix(getBandPrefix(SCOPE));
    database.bufferRecords(table, [['second', 2]]);

    expect(await readEntries(database)).toEqual([['second', 2]]);
  });
});

test('clearPrefix spares keptPrefix', async () => {
  const storage = createMemoryStorage({
    'tutti/users/user/bands/band/songs/a': '',
    'tutti/users/user/bands/band2/songs/a': '',
  });

  await createLocalDatabase(storage).clearPrefix(getBandsPrefix('user'), getBandPrefix(SCOPE));

  expect([...storage.items.keys()]).toEqual(['tutti/users/user/bands/band/songs/a']);
});
