import {
  findActiveChapter,
  insertChapter,
  moveItem,
  sortChaptersByTime,
} from '../../src/chapters/chapterOrder';
import {buildChapters} from '../support/records';

function joinTitles(chapters) {
  return chapters.map(chapter => chapter.title).join('');
}

test.each([
  ['before every chapter', 500, 'XABC'],
  ['directly after the last earlier chapter', 2000, 'AXBC'],
  ['after a chapter with the same time', 3000, 'ABCX'],
  ['last when it is unplaced', null, 'ABCX'],
])('inserts a chapter %s', (_, startMs, expectedTitles) => {
  const chapters = buildChapters([
    [1000, 'A'],
    [null, 'B'],
    [3000, 'C'],
  ]);

  expect(joinTitles(insertChapter(chapters, {startMs, title: 'X'}))).toBe(
    expectedTitles,
  );
});

test('sorts by time with unplaced chapters last', () => {
  const chapters = buildChapters([
    [null, 'A'],
    [100000, 'B'],
    [null, 'C'],
    [20000, 'D'],
  ]);

  expect(joinTitles(sortChaptersByTime(chapters))).toBe('DBAC');
});

test.each([
  ['p1-c0', 'p1-c2', 'BCA'],
  ['p1-c2', 'p1-c0', 'CAB'],
  ['deleted', 'p1-c0', 'ABC'],
  ['p1-c0', 'deleted', 'ABC'],
])('moving %s to %s gives %s', (itemId, targetId, expectedTitles) => {
  const chapters = buildChapters([
    [0, 'A'],
    [1, 'B'],
    [2, 'C'],
  ]);

  expect(joinTitles(moveItem(chapters, itemId, targetId))).toBe(expectedTitles);
});

test.each([
  [999, undefined],
  [1000, 'A'],
  [1999, 'A'],
  [2000, 'B'],
  [9000, 'C'],
])('the active chapter at %i ms is %s', (positionMs, expectedTitle) => {
  const timeline = buildChapters([
    [1000, 'A'],
    [2000, 'B'],
    [3000, 'C'],
  ]);

  expect(findActiveChapter(timeline, positionMs)?.title).toBe(expectedTitle);
});
