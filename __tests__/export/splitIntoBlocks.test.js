import {splitIntoBlocks} from '../../src/export/splitIntoBlocks';

const LINE = '0:00 Text\n';

test('a text of 5,000 characters is one block', () => {
  expect(splitIntoBlocks(LINE.repeat(500))).toHaveLength(1);
});

test('the blocks of a long text join to that text', () => {
  const text = LINE.repeat(2000);

  const blocks = splitIntoBlocks(text);

  expect(blocks).toHaveLength(4);
  expect(blocks.join('\n')).toBe(text);
});
