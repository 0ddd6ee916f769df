// The fixtures are storage as released. Never edit them: add a migration and a new fixture.
import {captureWarnings} from '../support/captureWarnings';
import {createMemoryStorage} from '../support/createMemoryStorage';
import {loadStore} from '../support/loadStore';
import projectItems from './fixtures/version-1-projects.json';
import templateItems from './fixtures/version-1-templates.json';

const ITEMS = {...projectItems, ...templateItems};

captureWarnings();

function getKeys(recordType) {
  return Object.keys(ITEMS).filter(key => key.startsWith(`${recordType}:`));
}

function parseRecords(recordType) {
  return getKeys(recordType).map(key => JSON.parse(ITEMS[key]));
}

test('every project, chapter and export setting loads', async () => {
  const [episode, emptyEpisode] = parseRecords('project');
  const [intro, interview, sponsor] = parseRecords('chapter');
  const [exportSettings] = parseRecords('export');

  const store = await loadStore(createMemoryStorage(projectItems));

  expect(store.getState().entries).toMatchObject([
    {project: episode, chapters: [interview, intro, sponsor], exportSettings},
    {project: emptyEpisode, chapters: []},
  ]);
});

test('every template loads', async () => {
  const store = await loadStore(createMemoryStorage(templateItems));

  expect(store.getState().templates).toEqual(parseRecords('template'));
});

test('loading changes nothing', async () => {
  const storage = createMemoryStorage(ITEMS);

  await loadStore(storage);

  expect(storage.items).toEqual(ITEMS);
});

describe.each(['project', 'chapter', 'export', 'template'])(
  'a %s record',
  recordType => {
    const [key] = getKeys(recordType);
    const [record] = parseRecords(recordType);

    test.each(Object.keys(record))(
      'is skipped when %s has the wrong type',
      async fieldName => {
        await loadStore(
          createMemoryStorage({
            ...ITEMS,
            [key]: JSON.stringify({...record, [fieldName]: {}}),
          }),
        );

        expect(console.warn).toHaveBeenCalledWith(
          `Skipped corrupt record ${key}`,
        );
      },
    );
  },
);
