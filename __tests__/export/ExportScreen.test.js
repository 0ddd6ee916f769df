import {screen} from '@testing-library/react-native';
import {
  getButton,
  getPreviewText,
  pressButton,
  pressRadio,
  pressSwitch,
} from '../support/interactions';
import {buildChapterTuples, readStoredRecord} from '../support/records';
import {renderProjectScreen} from '../support/renderApp';

const CHAPTERS = [
  [0, 'Intro'],
  [65000, 'Guest', 'A note'],
  [3725000, 'Outro'],
];

test('the TXT preview has the lines 0:00, 1:05 and 1:02:05, with the header and no notes', async () => {
  await renderProjectScreen('Export', CHAPTERS);

  expect(getPreviewText()).toBe(
    'Ep 1\n\n0:00 Intro\n1:05 Guest\n1:02:05 Outro',
  );
});

test('the JSON preview parses, with startTime 0, 65 and 3725 in three decimals', async () => {
  await renderProjectScreen('Export', CHAPTERS);

  await pressRadio('JSON');

  expect(getPreviewText().match(/\d+\.\d{3}/g)).toEqual([
    '0.000',
    '65.000',
    '3725.000',
  ]);
  expect(
    JSON.parse(getPreviewText()).chapters.map(chapter => chapter.startTime),
  ).toEqual([0, 65, 3725]);
});

test.each([
  ['Include notes', 'Ep 1\n\n1:05 Guest\n  A note'],
  ['Include metadata header', '1:05 Guest'],
])('the preview follows "%s"', async (switchName, expectedText) => {
  await renderProjectScreen('Export', [CHAPTERS[1]]);

  await pressSwitch(switchName);

  expect(getPreviewText()).toBe(expectedText);
});

test('JSON replaces the notes switch with a notice', async () => {
  await renderProjectScreen('Export', CHAPTERS);

  await pressRadio('JSON');

  expect(screen.getByText('JSON always includes notes')).toBeVisible();
  expect(screen.queryByText('Include notes')).toBeNull();
});

test('settings are stored under the key of their project', async () => {
  const {storage} = await renderProjectScreen('Export', CHAPTERS);

  await pressSwitch('Include notes');
  await pressRadio('JSON');

  expect(readStoredRecord(storage, 'export:p1')).toEqual({
    format: 'json',
    includeHeader: true,
    includeNotes: true,
    lastDirectoryUri: null,
  });
});

test('the preview is selectable monospaced text', async () => {
  await renderProjectScreen('Export', CHAPTERS);

  const preview = screen.getByTestId('export-preview');
  expect(preview).toHaveProp('selectable', true);
  expect(preview).toHaveStyle({
    fontFamily: expect.stringMatching(/^(Menlo|monospace)$/),
  });
});

test('the preview of 2,000 chapters starts with one block of lines', async () => {
  await renderProjectScreen('Export', buildChapterTuples(2000, 50));

  expect(getPreviewText().length).toBeLessThan(6100);
});

test.each([
  [4987, 0],
  [4988, 1],
])(
  'with a summary of %i characters, the YouTube length hint shows %i times',
  async (summaryLength, expectedCount) => {
    // The title, the chapter line and the line breaks add 13 characters.
    await renderProjectScreen('Export', [[0, 'A']], {
      summary: 'x'.repeat(summaryLength),
    });

    expect(
      screen.queryAllByText('Too long for a YouTube description'),
    ).toHaveLength(expectedCount);
  },
);

describe('the validation summary', () => {
  beforeEach(() =>
    renderProjectScreen('Export', [
      ...CHAPTERS,
      [null, 'Sponsor'],
      [null, 'Credits'],
    ]),
  );

  test('names each problem', () => {
    expect(
      screen.getByText('Error: Starts after the audio ends (3:00.000)'),
    ).toBeVisible();
    expect(screen.getByText('Error: No start time yet')).toBeVisible();
  });

  test('lists unplaced chapters by title', () => {
    expect(screen.getByText('Not exported: Sponsor, Credits')).toBeVisible();
  });

  test('leads to Chapters', async () => {
    await pressButton('3 errors');

    expect(getButton('Sort by time')).toBeVisible();
  });

  test('does not block the export', () => {
    expect(getButton('Share')).toBeEnabled();
  });
});

test('the summary shortens a long list of chapters with one problem', async () => {
  await renderProjectScreen('Export', buildChapterTuples(9, 1000));

  expect(
    screen.getByText('Topic 0, Topic 1, Topic 2, Topic 3, Topic 4 and 3 more'),
  ).toBeVisible();
});

test.each(['Share', 'Copy', 'Save to folder'])(
  '"%s" is disabled with no placed chapter',
  async buttonName => {
    await renderProjectScreen('Export', [[null, 'Sponsor']]);

    expect(screen.getByText('Nothing to export yet')).toBeVisible();
    expect(getButton(buttonName)).toBeDisabled();
  },
);
