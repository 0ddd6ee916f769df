import fc from 'fast-check';
import {buildFileName, getAvailableFileName} from '../../src/export/fileName';

test.each([
  ['Ep 1', 'ep-1.txt'],
  ['König (1/2)', 'könig-1-2.txt'],
  ['Ko\u0308nig', 'k\u00f6nig.txt'],
  ['???', 'episode.txt'],
  ['../.hidden: 50% #1?', 'hidden-50-1.txt'],
  ['हिन्दी पॉडकास्ट', 'हिन्दी-पॉडकास्ट.txt'],
  ['第1回 ❤️', '第1回.txt'],
])('the title "%s" gives %s', (title, expectedFileName) => {
  expect(buildFileName(title, 'txt')).toBe(expectedFileName);
});

test.each([
  ['one-byte letters', 'a'.repeat(300), 'a'.repeat(244)],
  ['four-byte letters', '𠮷'.repeat(100), '𠮷'.repeat(61)],
  ['letters with combining marks', 'कि'.repeat(100), 'कि'.repeat(40)],
  ['a word that ends at the limit', `${'a'.repeat(243)} b`, 'a'.repeat(243)],
])(
  'a long title of %s is cut between characters',
  (_, title, expectedBaseName) => {
    expect(buildFileName(title, 'json')).toBe(`${expectedBaseName}.json`);
  },
);

test('every name fits 255 bytes with a " (999)" suffix', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'grapheme', maxLength: 200, size: 'max'}),
      title => {
        expect(
          Buffer.byteLength(`${buildFileName(title, 'json')} (999)`),
        ).toBeLessThanOrEqual(255);
      },
    ),
    {seed: 1},
  );
});

test.each([
  [[], 'é.json'],
  [['é.txt'], 'é.json'],
  [['é.json'], 'é (2).json'],
  [['É.JSON', 'É (2).json'], 'é (3).json'],
  [['e\u0301.json'], 'é (2).json'],
])(
  'beside %j the available name is %s',
  (existingFileNames, expectedFileName) => {
    expect(getAvailableFileName('é.json', existingFileNames)).toBe(
      expectedFileName,
    );
  },
);
