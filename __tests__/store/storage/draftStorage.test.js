import { createDraftStorage } from '../../../src/store/storage/draftStorage';
import { upsertRecords } from '../../../src/store/table';
import { createMemoryStorage } from '../../support/memoryStorage';

const table = upsertRecords({}, [
  { id: 'a1-1', text: '7' },
  { id: 'b2-1', text: '8' },
]);
const drafts = {
  main: { clientId: 'client-1', table },
  yard: { clientId: 'client-2', table },
};

function addEntry(previousDrafts, entry) {
  const { main } = previousDrafts;
  return {
    ...previousDrafts,
    main: { ...main, table: upsertRecords(main.table, [entry]) },
  };
}

async function storeDrafts() {
  const storage = createMemoryStorage();
  const { writeDrafts } = createDraftStorage(storage);
  await writeDrafts('member-1', drafts);
  const readAfterRestart = (memberId = 'member-1') =>
    createDraftStorage(storage).readDrafts(memberId);
  return { storage, writeDrafts, readAfterRestart };
}

test('reads the drafts that were written', async () => {
  const { readAfterRestart } = await storeDrafts();

  expect(await readAfterRestart()).toEqual(drafts);
});

test('another member has no drafts', async () => {
  const { readAfterRestart } = await storeDrafts();

  expect(await readAfterRestart('member-2')).toEqual({});
});

test('an edit rewrites only the key of its id prefix', async () => {
  const { storage, writeDrafts } = await storeDrafts();
  const setMany = jest.spyOn(storage, 'setMany');

  await writeDrafts('member-1', addEntry(drafts, { id: 'b2-1', text: '9' }));

  expect(Object.keys(setMany.mock.lastCall[0])).toEqual(['drafts/member-1/b2']);
});

test('a cleared draft stays cleared', async () => {
  const { writeDrafts, readAfterRestart } = await storeDrafts();

  await writeDrafts('member-1', { yard: drafts.yard });

  expect(Object.keys(await readAfterRestart())).toEqual(['yard']);
});

test('a save includes the edit of a failed one', async () => {
  const { storage, writeDrafts, readAfterRestart } = await storeDrafts();
  const firstEdit = addEntry(drafts, { id: 'c3-1', text: '1' });
  const secondEdit = addEntry(firstEdit, { id: 'd4-1', text: '2' });
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Disk full'));
  await writeDrafts('member-1', firstEdit).catch(() => {});

  await writeDrafts('member-1', secondEdit);

  expect(await readAfterRestart()).toEqual(secondEdit);
});

test('a new draft does not inherit entries that could not be read', async () => {
  const { storage, readAfterRestart } = await storeDrafts();
  storage.entries.set('drafts/member-1/a1', '{');
  const { readDrafts, writeDrafts } = createDraftStorage(storage);
  await readDrafts('member-1').catch(() => {});
  const newDrafts = { main: { clientId: 'client-3', table: { a1: table.a1 } } };

  await writeDrafts('member-1', newDrafts);

  expect(await readAfterRestart()).toEqual(newDrafts);
});
