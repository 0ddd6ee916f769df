import {screen} from '@testing-library/react-native';
import {captureWarnings} from '../support/captureWarnings';
import {createFakeServices} from '../support/createFakeServices';
import {
  enterText,
  getButton,
  performAccessibilityAction,
  pressButton,
} from '../support/interactions';
import {
  buildChapterTuples,
  buildTemplateItems,
  readStoredRecord,
} from '../support/records';
import {renderApp} from '../support/renderApp';

const ITEMS = [
  [0, 'Intro'],
  [null, 'Sponsor'],
];

captureWarnings();

async function renderTemplates(storageItems) {
  const services = await renderApp(createFakeServices(storageItems));
  await pressButton('Templates');
  return services;
}

async function renderEditor(itemTuples = ITEMS) {
  const services = await renderTemplates(buildTemplateItems(itemTuples));
  await pressButton('Weekly');
  return services;
}

async function saveAndReadItems(storage) {
  await pressButton('Save');
  return readStoredRecord(storage, 'template:t1').items;
}

test('the list is empty on a fresh install', async () => {
  await renderTemplates();

  expect(screen.getByText('No templates')).toBeVisible();
});

test('a new template is listed with its item count', async () => {
  await renderTemplates();

  await pressButton('New template');
  await enterText('Template name', 'Weekly');
  await pressButton('Add item');
  await enterText('Title', 'Intro');
  await pressButton('Done');
  await pressButton('Save');

  expect(getButton('Weekly')).toHaveTextContent(/1 item$/);
});

test.each([
  [' ', 'Enter a template name'],
  ['x'.repeat(101), /^Too long by 1 character/],
])('an invalid name is rejected (%#)', async (name, expectedMessage) => {
  await renderEditor();

  await enterText('Template name', name);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test.each([
  ['1:05.5', 65500],
  ['', null],
])('the start time "%s" is stored as offsetMs %p', async (time, offsetMs) => {
  const {storage} = await renderEditor([]);

  await pressButton('Add item');
  await enterText('Title', 'Guest');
  await enterText('Start time', time);
  await enterText('Note', 'A note');
  await pressButton('Done');

  expect(await saveAndReadItems(storage)).toEqual([
    {title: 'Guest', note: 'A note', offsetMs},
  ]);
});

test('an invalid start time is rejected', async () => {
  await renderEditor();
  await pressButton('Sponsor');

  await enterText('Start time', '1:75');

  expect(getButton('Done')).toBeDisabled();
});

test('an item is edited in its row', async () => {
  const {storage} = await renderEditor();

  await pressButton('Intro');
  await enterText('Title', 'Welcome');
  await pressButton('Done');

  expect(await saveAndReadItems(storage)).toMatchObject([
    {title: 'Welcome'},
    {title: 'Sponsor'},
  ]);
});

test('an item is deleted', async () => {
  const {storage} = await renderEditor();

  await pressButton('Intro');
  await pressButton('Delete item');

  expect(await saveAndReadItems(storage)).toMatchObject([{title: 'Sponsor'}]);
});

test('items are reordered', async () => {
  const {storage} = await renderEditor();

  await performAccessibilityAction(getButton('Intro'), 'moveDown');

  expect(await saveAndReadItems(storage)).toMatchObject([
    {title: 'Sponsor'},
    {title: 'Intro'},
  ]);
});

test('leaving with changed items asks first', async () => {
  await renderEditor();
  await performAccessibilityAction(getButton('Intro'), 'moveDown');

  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('changed items survive a failed write', async () => {
  const {storage} = await renderEditor();
  await performAccessibilityAction(getButton('Intro'), 'moveDown');
  storage.failNextCall('setMany');

  await pressButton('Save');

  expect(await saveAndReadItems(storage)).toMatchObject([
    {title: 'Sponsor'},
    {title: 'Intro'},
  ]);
});

test('a 201st item is rejected with a message', async () => {
  await renderEditor(buildChapterTuples(200, 1000));

  await pressButton('Add item');

  expect(
    screen.getByText('A template can have at most 200 items'),
  ).toBeOnTheScreen();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])(
  '"%s" in the deletion dialog leaves %i templates',
  async (buttonName, expectedCount) => {
    await renderTemplates(buildTemplateItems(ITEMS));

    await pressButton('Delete Weekly');
    await pressButton(buttonName);

    expect(screen.queryAllByText('Weekly')).toHaveLength(expectedCount);
  },
);
