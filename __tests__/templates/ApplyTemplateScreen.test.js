import {screen} from '@testing-library/react-native';
import {captureWarnings} from '../support/captureWarnings';
import {
  enterText,
  getButtonLabels,
  pressButton,
  pressRadio,
  runAndFlush,
} from '../support/interactions';
import {
  buildChapterTuples,
  buildProjectItems,
  buildTemplateItems,
  NO_AUDIO,
  readStoredChapters,
} from '../support/records';
import {renderProject, renderProjectScreen} from '../support/renderApp';

const ITEMS = [
  [0, 'Intro'],
  [null, 'Sponsor'],
  [null, 'Outro'],
];
const EXISTING_CHAPTERS = [[30000, 'Guest']];

captureWarnings();

async function renderApplyScreen({chapters = [], items = ITEMS, project} = {}) {
  const services = await renderProject({
    ...buildProjectItems(chapters, project),
    ...buildTemplateItems(items),
  });
  await pressButton('Apply template');
  return services;
}

test('appending 3 items, one at offset 0, shows 3 chapters with 2 flagged as unplaced', async () => {
  await renderApplyScreen();

  await pressButton('Apply');

  expect(getButtonLabels(/^\w+, /)).toEqual([
    'Intro, 0:00.000',
    'Sponsor, no start time, error',
    'Outro, no start time, error',
  ]);
  expect(screen.getAllByText('Error: No start time yet')).toHaveLength(2);
});

test('Append keeps the existing chapters', async () => {
  const {storage} = await renderApplyScreen({chapters: EXISTING_CHAPTERS});

  await pressButton('Apply');

  expect(readStoredChapters(storage)).toEqual([...EXISTING_CHAPTERS, ...ITEMS]);
});

test('the selected template is applied', async () => {
  const {storage} = await renderProject({
    ...buildProjectItems(),
    ...buildTemplateItems(ITEMS),
    ...buildTemplateItems([[0, 'News']], {id: 't2', name: 'Daily'}),
  });
  await pressButton('Apply template');

  await pressRadio('Weekly');
  await pressButton('Apply');

  expect(readStoredChapters(storage)).toEqual(ITEMS);
});

test.each([
  ['clamps to a known duration', {}, 180000],
  ['is unchanged without audio', NO_AUDIO, 600000],
])('an offset %s', async (_, project, expectedStartMs) => {
  const {storage} = await renderApplyScreen({
    items: [[600000, 'Outro']],
    project,
  });

  await pressButton('Apply');

  expect(readStoredChapters(storage)).toEqual([[expectedStartMs, 'Outro']]);
});

test('a double tap applies once', async () => {
  const {storage} = await renderApplyScreen();
  const releaseWrite = storage.delayNextCall('setMany');

  await pressButton('Apply');
  await pressButton('Apply');
  await runAndFlush(releaseWrite);

  expect(readStoredChapters(storage)).toEqual(ITEMS);
});

test('exceeding 2,000 chapters is rejected with a message', async () => {
  await renderApplyScreen({chapters: buildChapterTuples(1998, 50)});

  await pressButton('Apply');

  expect(
    screen.getByText('A project can have at most 2,000 chapters'),
  ).toBeOnTheScreen();
});

test('Replace asks nothing in a project with no chapters', async () => {
  const {storage} = await renderApplyScreen();

  await pressRadio('Replace');
  await pressButton('Apply');

  expect(readStoredChapters(storage)).toEqual(ITEMS);
});

describe('Replace over existing chapters', () => {
  let storage;

  beforeEach(async () => {
    ({storage} = await renderApplyScreen({chapters: EXISTING_CHAPTERS}));
    await pressRadio('Replace');
    await pressButton('Apply');
  });

  test('replaces them once confirmed', async () => {
    await pressButton('Replace');

    expect(readStoredChapters(storage)).toEqual(ITEMS);
  });

  test('keeps them when cancelled', async () => {
    await pressButton('Cancel');

    expect(readStoredChapters(storage)).toEqual(EXISTING_CHAPTERS);
  });

  test('keeps them when the write fails', async () => {
    storage.failNextCall('setMany');

    await pressButton('Replace');

    expect(readStoredChapters(storage)).toEqual(EXISTING_CHAPTERS);
  });
});

test('with no templates, the screen leads to the editor and back', async () => {
  await renderProjectScreen('Apply template');

  await pressButton('New template');
  await enterText('Template name', 'Weekly');
  await pressButton('Save');

  expect(screen.getByRole('radio', {name: 'Weekly'})).toBeChecked();
});

test.each([
  ['deleting', ['Delete Weekly', 'Delete']],
  ['editing', ['Weekly', 'Intro', 'Delete item', 'Save']],
])(
  '%s a template leaves applied chapters unchanged',
  async (_, buttonNames) => {
    const {storage} = await renderApplyScreen();
    await pressButton('Apply');

    for (const buttonName of ['Back', 'Back', 'Templates', ...buttonNames]) {
      await pressButton(buttonName);
    }

    expect(readStoredChapters(storage)).toEqual(ITEMS);
  },
);
