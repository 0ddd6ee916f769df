import {screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {captureWarnings} from '../support/captureWarnings';
import {
  enterText,
  getButton,
  getField,
  pressButton,
  runAndFlush,
} from '../support/interactions';
import {readStoredChapters} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

const CHAPTERS = [
  [0, 'Intro'],
  [30000, 'Guest', 'A note'],
  [90000, 'Outro'],
];

async function renderGuestEditor(chapters = CHAPTERS) {
  const services = await renderProjectScreen('Chapters', chapters);
  await pressButton(/^Guest,/);
  return services;
}

test('an invalid time shows "Invalid time" and disables Save', async () => {
  await renderGuestEditor();

  await enterText('Start time', '1:75');

  expect(screen.getByText('Invalid time')).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test('Save stores the trimmed fields', async () => {
  const {storage} = await renderGuestEditor();

  await enterText('Start time', ' 45.5 ');
  await enterText('Title', ' Interview ');
  await enterText('Note', 'Line 1\nLine 2\n');
  await pressButton('Save');

  expect(readStoredChapters(storage)[1]).toEqual([
    45500,
    'Interview',
    'Line 1\nLine 2',
  ]);
});

test.each([
  ['0:30', '−1 s', '0:29.000'],
  ['0:30', '−100 ms', '0:29.900'],
  ['0:30', '+100 ms', '0:30.100'],
  ['0:30', '+1 s', '0:31.000'],
  ['0.05', '−100 ms', '0:00.000'],
  ['2:59.5', '+1 s', '3:00.000'],
])('%s nudged by %s is %s', async (time, nudgeLabel, expectedTime) => {
  await renderGuestEditor();
  await enterText('Start time', time);

  await pressButton(nudgeLabel);

  expect(getField('Start time')).toHaveDisplayValue(expectedTime);
});

test('the time field shows the expected form', async () => {
  await renderGuestEditor();

  expect(screen.getByText('h:mm:ss.mmm')).toBeVisible();
});

test('the time field has a keyboard with a colon and a period', async () => {
  await renderGuestEditor();

  expect(getField('Start time')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password',
  );
});

test('a blank title is rejected', async () => {
  await renderGuestEditor();

  await enterText('Title', '  ');

  expect(screen.getByText('Enter a title')).toBeVisible();
  expect(getButton('Save')).toBeDisabled();
});

test.each([
  ['Title', 200],
  ['Note', 2000],
])('%s takes at most %i characters', async (label, maxLength) => {
  await renderGuestEditor();

  await enterText(label, 'x'.repeat(maxLength + 1));

  expect(screen.getByText(/^Too long by 1 character\./)).toBeVisible();
});

test('an unplaced chapter is renamed with an empty time', async () => {
  const {storage} = await renderGuestEditor([[null, 'Guest']]);

  await enterText('Title', 'Interview');
  await pressButton('Save');

  expect(readStoredChapters(storage)).toEqual([[null, 'Interview']]);
});

test('a placed chapter needs a time', async () => {
  await renderGuestEditor();

  await enterText('Start time', '');

  expect(getButton('Save')).toBeDisabled();
});

describe('a new chapter', () => {
  test.each([
    ['at 0 when no chapter is placed', [[null, 'A']], '0:00.000'],
    [
      '10 s after the latest chapter',
      [
        [60000, 'A'],
        [0, 'B'],
      ],
      '1:10.000',
    ],
    ['no later than the end of the audio', [[175000, 'A']], '3:00.000'],
  ])('starts %s', async (_, chapters, expectedTime) => {
    await renderProjectScreen('Chapters', chapters);

    await pressButton('Add chapter');

    expect(getField('Start time')).toHaveDisplayValue(expectedTime);
  });

  test('is stored only on Save', async () => {
    const {storage} = await renderProjectScreen('Chapters');
    await pressButton('Add chapter');
    expect(readStoredChapters(storage)).toEqual([]);

    await pressButton('Save');

    expect(readStoredChapters(storage)).toEqual([[0, 'Chapter 1']]);
  });
});

describe('with unsaved edits', () => {
  let storage;

  beforeEach(async () => {
    ({storage} = await renderGuestEditor());
    await enterText('Title', 'Edited');
  });

  test('Cancel discards them without a question', async () => {
    await pressButton('Cancel');

    expect(getButton('Sort by time')).toBeVisible();
    expect(readStoredChapters(storage)).toEqual(CHAPTERS);
  });

  test('Back and "Keep editing" keep them', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(getField('Title')).toHaveDisplayValue('Edited');
  });

  test('Back and "Discard" leave the editor', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    expect(getButton('Sort by time')).toBeVisible();
  });
});

describe('Delete', () => {
  captureWarnings();

  test('removes the chapter and its key', async () => {
    const {storage} = await renderGuestEditor();

    await pressButton('Delete');

    expect(readStoredChapters(storage)).toEqual([CHAPTERS[0], CHAPTERS[2]]);
    expect(storage.items).not.toHaveProperty('chapter:p1-c1');
  });

  test('is reverted by Undo, at the same index', async () => {
    const {storage} = await renderGuestEditor();
    await pressButton('Delete');

    await pressButton('Undo');

    expect(readStoredChapters(storage)).toEqual(CHAPTERS);
  });

  test('offers Retry when Undo fails', async () => {
    const {storage} = await renderGuestEditor();
    await pressButton('Delete');
    storage.failNextCall('setMany');
    await pressButton('Undo');

    await pressButton('Retry');

    expect(readStoredChapters(storage)).toEqual(CHAPTERS);
  });

  test('is not reverted by a Save that was queued behind it', async () => {
    const {storage} = await renderGuestEditor();
    const releaseWrite = storage.delayNextCall('setMany');

    await pressButton('Delete');
    await pressButton('Save');
    await runAndFlush(releaseWrite);

    expect(readStoredChapters(storage)).toEqual([CHAPTERS[0], CHAPTERS[2]]);
  });
});
