import {screen} from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist/src';
import {captureWarnings} from '../support/captureWarnings';
import {
  getButton,
  getButtonLabels,
  getField,
  performAccessibilityAction,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {buildChapterTuples, readStoredChapters} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

const ORDER_MESSAGE = 'Error: Starts before the chapter above it';
const ROW_PATTERN = /, \d:\d\d\.\d{3}/;
const INTRO = [0, 'Intro'];
const GUEST = [30000, 'Guest'];
const OUTRO = [90000, 'Outro'];
const UNSORTED_CHAPTERS = [
  [30000, 'Late'],
  [10000, 'Early'],
];

function dragFirstRowToEnd() {
  const {data, onDragEnd} = screen.UNSAFE_getByType(DraggableFlatList).props;
  const droppedItems = [...data.slice(1), data[0]];
  return runAndFlush(() =>
    onDragEnd({from: 0, to: data.length - 1, data: droppedItems}),
  );
}

test('an empty list says where chapters come from', async () => {
  await renderProjectScreen('Chapters');

  expect(
    screen.getByText('No chapters – add from the player or apply a template'),
  ).toBeVisible();
});

test('a row shows the time, title and note', async () => {
  await renderProjectScreen('Chapters', [[0, 'Intro', 'Two\nlines']]);

  expect(getButton('Intro, 0:00.000')).toHaveTextContent(
    '0:00.000IntroTwo lines',
  );
});

test('a row with an error and a warning shows the error', async () => {
  await renderProjectScreen('Chapters', UNSORTED_CHAPTERS);

  expect(getButton('Early, 0:10.000, error')).toHaveTextContent(/Error/);
});

test('"Sort by time" clears the error of a list that is out of order', async () => {
  await renderProjectScreen('Chapters', UNSORTED_CHAPTERS);
  expect(screen.getByText(ORDER_MESSAGE)).toBeVisible();

  await pressButton('Sort by time');

  expect(screen.queryByText(ORDER_MESSAGE)).toBeNull();
});

test('tapping an issue opens its chapter', async () => {
  await renderProjectScreen('Chapters', UNSORTED_CHAPTERS);

  await pressButton(`Early. ${ORDER_MESSAGE}`);

  expect(getField('Title')).toHaveDisplayValue('Early');
});

test('the validation panel collapses to its counts', async () => {
  await renderProjectScreen('Chapters', UNSORTED_CHAPTERS);

  await pressButton('1 error, 2 warnings');

  expect(screen.queryByText(ORDER_MESSAGE)).toBeNull();
});

test('a drag changes the order and no time', async () => {
  const {storage} = await renderProjectScreen('Chapters', [
    INTRO,
    GUEST,
    OUTRO,
  ]);

  await dragFirstRowToEnd();

  expect(readStoredChapters(storage)).toEqual([GUEST, OUTRO, INTRO]);
});

test('a drag during a save applies after it', async () => {
  const {storage} = await renderProjectScreen('Chapters', [
    GUEST,
    INTRO,
    OUTRO,
  ]);
  const releaseWrite = storage.delayNextCall('setMany');

  await pressButton('Sort by time');
  await dragFirstRowToEnd();
  await runAndFlush(releaseWrite);

  expect(readStoredChapters(storage)).toEqual([INTRO, OUTRO, GUEST]);
});

test.each([
  ['moveUp', 'Guest', [GUEST, INTRO, OUTRO]],
  ['moveDown', 'Guest', [INTRO, OUTRO, GUEST]],
  ['moveUp', 'Intro', [INTRO, GUEST, OUTRO]],
])(
  'the accessibility action %s on %s gives %j',
  async (actionName, title, expectedChapters) => {
    const {storage} = await renderProjectScreen('Chapters', [
      INTRO,
      GUEST,
      OUTRO,
    ]);

    await performAccessibilityAction(getButton(title), actionName);

    expect(readStoredChapters(storage)).toEqual(expectedChapters);
  },
);

test('a list of 2,000 chapters renders only its first rows and issues', async () => {
  await renderProjectScreen('Chapters', buildChapterTuples(2000, 50));

  expect(screen.getAllByText(/^Topic/).length).toBeLessThan(50);
});

describe('when the write fails', () => {
  captureWarnings();

  test('a dragged row returns to its stored index', async () => {
    const {storage} = await renderProjectScreen('Chapters', [INTRO, GUEST]);
    storage.failNextCall('setMany');

    await dragFirstRowToEnd();

    expect(getButtonLabels(ROW_PATTERN)).toEqual([
      'Intro, 0:00.000',
      'Guest, 0:30.000',
    ]);
  });
});
