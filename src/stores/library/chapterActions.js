import uuid from 'react-native-uuid';
import {
  insertAtIndex,
  insertChapter,
  moveItem,
  sortChaptersByTime,
} from '../../chapters/chapterOrder';
import {writeProject} from '../../storage/writeLibrary';
import {convertItemToChapter} from '../../templates/templateItems';
import {formatCount} from '../../text/formatCount';
import {UserError} from '../UserError';
import {diffChapters} from './diffChapters';
import {promoteEntry, requireEntry, reviseRecord} from './entries';

const MAX_CHAPTER_COUNT = 2000;

function createChapter(projectId, {startMs, title, note}) {
  return reviseRecord({id: uuid.v4(), projectId}, {startMs, title, note});
}

function requireChapter(chapters, chapterId) {
  const chapter = chapters.find(({id}) => id === chapterId);
  if (!chapter) {
    throw new UserError('This chapter has been deleted');
  }
  return chapter;
}

function omitChapter(chapters, chapterId) {
  return chapters.filter(({id}) => id !== chapterId);
}

export function createChapterActions(storage, applyChange) {
  /** Commits the list that `getNextChapters` computes from the project's latest entry. */
  function changeChapters(projectId, getNextChapters) {
    return applyChange(async state => {
      const entry = requireEntry(state, projectId);
      const chapters = getNextChapters(entry);
      const {chapterOrder, ...chapterChanges} = diffChapters(entry, chapters);
      if (chapterOrder.length > MAX_CHAPTER_COUNT) {
        throw new UserError(
          `A project can have at most ${formatCount(MAX_CHAPTER_COUNT, 'chapter')}`,
        );
      }
      const project = reviseRecord(entry.project, {chapterOrder});
      await writeProject(storage, project, chapterChanges);
      return {entries: promoteEntry(state.entries, entry, {project, chapters})};
    });
  }

  function addChapter(projectId, fields) {
    return changeChapters(projectId, ({chapters}) =>
      insertChapter(chapters, createChapter(projectId, fields)),
    );
  }

  function updateChapter(projectId, chapterId, fields) {
    return changeChapters(projectId, ({chapters}) => {
      const revised = reviseRecord(requireChapter(chapters, chapterId), fields);
      return chapters.map(chapter =>
        chapter.id === chapterId ? revised : chapter,
      );
    });
  }

  /** Sets startMs and moves the chapter into time order. */
  function setChapterStart(projectId, chapterId, startMs) {
    return changeChapters(projectId, ({chapters}) =>
      insertChapter(
        omitChapter(chapters, chapterId),
        reviseRecord(requireChapter(chapters, chapterId), {startMs}),
      ),
    );
  }

  function deleteChapter(projectId, chapterId) {
    return changeChapters(projectId, ({chapters}) =>
      omitChapter(chapters, chapterId),
    );
  }

  function restoreChapter(projectId, chapter, index) {
    return changeChapters(projectId, ({chapters}) =>
      insertAtIndex(omitChapter(chapters, chapter.id), chapter, index),
    );
  }

  function moveChapter(projectId, chapterId, targetChapterId) {
    return changeChapters(projectId, ({chapters}) =>
      moveItem(chapters, chapterId, targetChapterId),
    );
  }

  function sortChapters(projectId) {
    return changeChapters(projectId, ({chapters}) =>
      sortChaptersByTime(chapters),
    );
  }

  /** `mode` is 'append' or 'replace'. */
  function applyTemplate(projectId, template, mode) {
    return changeChapters(projectId, ({project, chapters}) => {
      const newChapters = template.items
        .map(item => convertItemToChapter(item, project.audioDurationMs))
        .map(fields => createChapter(projectId, fields));
      return mode === 'replace' ? newChapters : [...chapters, ...newChapters];
    });
  }

  return {
    addChapter,
    updateChapter,
    setChapterStart,
    deleteChapter,
    restoreChapter,
    moveChapter,
    sortChapters,
    applyTemplate,
  };
}
