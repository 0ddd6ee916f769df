export function isPlaced(chapter) {
  return chapter.startMs !== null;
}

/** Returns the placed chapters by ascending startMs. Equal times keep list order. */
export function getTimeline(chapters) {
  return chapters
    .filter(isPlaced)
    .sort((first, second) => first.startMs - second.startMs);
}

export function sortChaptersByTime(chapters) {
  const unplacedChapters = chapters.filter(chapter => !isPlaced(chapter));
  return [...getTimeline(chapters), ...unplacedChapters];
}

export function insertAtIndex(items, item, index) {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** Inserts after the last chapter that does not start later. An unplaced chapter goes last. */
export function insertChapter(chapters, newChapter) {
  if (!isPlaced(newChapter)) {
    return [...chapters, newChapter];
  }
  const previousIndex = chapters.findLastIndex(
    chapter => isPlaced(chapter) && chapter.startMs <= newChapter.startMs,
  );
  return insertAtIndex(chapters, newChapter, previousIndex + 1);
}

/**
 * Moves the item with `itemId` to the index of the item with `targetId`.
 * Ids, unlike indexes, stay valid when an earlier queued change alters the list.
 */
export function moveItem(items, itemId, targetId) {
  const movedItem = items.find(item => item.id === itemId);
  const targetIndex = items.findIndex(item => item.id === targetId);
  if (!movedItem || targetIndex === -1) {
    return items;
  }
  const otherItems = items.filter(item => item !== movedItem);
  return insertAtIndex(otherItems, movedItem, targetIndex);
}

/** Binary search of `timeline` for the chapter that contains positionMs. */
export function findActiveChapter(timeline, positionMs) {
  let lowIndex = 0;
  let highIndex = timeline.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (timeline[middleIndex].startMs <= positionMs) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return timeline[lowIndex - 1] ?? null;
}
