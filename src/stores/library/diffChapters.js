/** Returns what must be written to turn the chapters of an entry into `nextChapters`. */
export function diffChapters({project, chapters}, nextChapters) {
  const chaptersById = new Map(chapters.map(chapter => [chapter.id, chapter]));
  const chapterOrder = nextChapters.map(chapter => chapter.id);
  const nextIds = new Set(chapterOrder);

  // A chapter that could not be read keeps its index, so a later start shows it.
  project.chapterOrder.forEach((id, index) => {
    if (!chaptersById.has(id) && !nextIds.has(id)) {
      chapterOrder.splice(index, 0, id);
    }
  });

  return {
    chapterOrder,
    changedChapters: nextChapters.filter(
      chapter => chapter !== chaptersById.get(chapter.id),
    ),
    removedChapterIds: chapters
      .map(chapter => chapter.id)
      .filter(id => !nextIds.has(id)),
  };
}
