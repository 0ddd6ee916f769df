import {captureWarnings} from '../support/captureWarnings';
import {createMemoryStorage} from '../support/createMemoryStorage';
import {
  getChapterTitles,
  getProjectTitles,
  loadStore,
} from '../support/loadStore';
import {
  buildProjectItems,
  buildTemplateItems,
  readStoredRecord,
} from '../support/records';

const ITEMS = buildProjectItems([
  [0, 'Intro'],
  [30000, 'Guest'],
  [90000, 'Outro'],
]);
const GUEST_KEY = 'chapter:p1-c1';
const NEW_PROJECT = {title: 'Ep 2', showName: '', summary: ''};

captureWarnings();

function alterRecord(key, changes) {
  return JSON.stringify({...JSON.parse(ITEMS[key]), ...changes});
}

describe.each([
  ['broken JSON', '{"title": Guest'],
  ['null', 'null'],
  ['an array', '[]'],
  ['a string as startMs', alterRecord(GUEST_KEY, {startMs: '30000'})],
  ['a fractional startMs', alterRecord(GUEST_KEY, {startMs: 0.5})],
  ['the id of another key', alterRecord(GUEST_KEY, {id: 'p1-c0'})],
])('a chapter record with %s', (_, text) => {
  let storage;
  let store;

  beforeEach(async () => {
    storage = createMemoryStorage({...ITEMS, [GUEST_KEY]: text});
    store = await loadStore(storage);
  });

  test('is skipped while the rest loads', () => {
    expect(getChapterTitles(store)).toEqual(['Intro', 'Outro']);
  });

  test('is logged by key, without its content', () => {
    expect(console.warn.mock.calls).toEqual([
      [`Skipped corrupt record ${GUEST_KEY}`],
    ]);
  });

  test('keeps its text and its index through a later write and a restart', async () => {
    await store.moveChapter('p1', 'p1-c0', 'p1-c2');
    await loadStore(storage);

    expect(storage.items[GUEST_KEY]).toBe(text);
    expect(readStoredRecord(storage, 'project:p1').chapterOrder).toEqual([
      'p1-c2',
      'p1-c1',
      'p1-c0',
    ]);
  });
});

describe('a corrupt project', () => {
  const items = {
    ...ITEMS,
    'project:p1': alterRecord('project:p1', {chapterOrder: [1]}),
  };

  test('keeps its record and its chapters in storage', async () => {
    const storage = createMemoryStorage(items);

    await loadStore(storage);

    expect(storage.items).toEqual(items);
  });

  test('stays in the index after a later write', async () => {
    const storage = createMemoryStorage(items);
    const store = await loadStore(storage);

    await store.createProject(NEW_PROJECT);

    expect(readStoredRecord(storage, 'projectIndex')).toContain('p1');
  });
});

test('a template with a corrupt item is skipped', async () => {
  const store = await loadStore(
    createMemoryStorage(buildTemplateItems([['0', 'Intro']])),
  );

  expect(store.getState().templates).toEqual([]);
});

test('corrupt export settings give the defaults', async () => {
  const store = await loadStore(
    createMemoryStorage({...ITEMS, 'export:p1': '{"format":"xml"}'}),
  );

  expect(store.getState().entries[0].exportSettings.format).toBe('txt');
});

test.each([undefined, '[', 'null', '{}', '[]', '["p1","deleted"]'])(
  'the index %p is rebuilt from the project keys',
  async projectIndex => {
    const storage = createMemoryStorage({
      ...ITEMS,
      ...buildProjectItems([], {id: 'p2', title: 'Ep 2'}),
      projectIndex,
    });

    const store = await loadStore(storage);

    expect(getProjectTitles(store)).toEqual(['Ep 1', 'Ep 2']);
    expect(readStoredRecord(storage, 'projectIndex')).toEqual(['p1', 'p2']);
  },
);

test('a chapter with a blank title still loads', async () => {
  const store = await loadStore(
    createMemoryStorage(buildProjectItems([[0, '']])),
  );

  expect(getChapterTitles(store)).toEqual(['']);
});

test('a record that could not be read back is never written', async () => {
  const storage = createMemoryStorage(ITEMS);
  const store = await loadStore(storage);

  await expect(
    store.updateChapter('p1', 'p1-c1', {startMs: NaN}),
  ).rejects.toThrow(GUEST_KEY);
  expect(storage.items).toEqual(ITEMS);
});
