import {useState} from 'react';
import {AppIconButton} from '../components/AppIconButton';
import {Header} from '../components/Header';
import {Screen} from '../components/Screen';
import {FormBody} from '../forms/FormBody';
import {FormFooter} from '../forms/FormFooter';
import {useDiscardGuard} from '../forms/useDiscardGuard';
import {useForm} from '../forms/useForm';
import {useStores} from '../stores/StoresContext';
import {ChapterFields} from './ChapterFields';
import {
  CHAPTER_RULES,
  createChapterDraft,
  formatChapterValues,
  getDefaultStartMs,
  parseChapterValues,
  UNPLACED_CHAPTER_RULES,
} from './chapterForm';
import {isPlaced} from './chapterOrder';

/** Edits `route.params.chapterId`, or a new chapter when that is null. */
export function ChapterEditorScreen({entry, route}) {
  const {project, chapters} = entry;
  const {chapterId} = route.params;
  const isNewChapter = chapterId === null;
  const {libraryStore, feedbackStore} = useStores();
  // Held in state because the screen renders once more after a deletion.
  const [chapter] = useState(
    () =>
      chapters.find(({id}) => id === chapterId) ??
      createChapterDraft(
        chapters,
        getDefaultStartMs(chapters, project.audioDurationMs),
      ),
  );
  const form = useForm({
    initialValues: formatChapterValues(chapter),
    rules: isPlaced(chapter) ? CHAPTER_RULES : UNPLACED_CHAPTER_RULES,
    onSubmit: values =>
      feedbackStore.attemptAction(() =>
        saveChapter(parseChapterValues(values)),
      ),
  });
  const closeScreen = useDiscardGuard(form.isDirty);

  async function saveChapter(fields) {
    if (isNewChapter) {
      await libraryStore.addChapter(project.id, fields);
    } else {
      await libraryStore.updateChapter(project.id, chapterId, fields);
    }
    closeScreen();
  }

  function restoreChapter(index) {
    feedbackStore.attemptAction(
      () => libraryStore.restoreChapter(project.id, chapter, index),
      {text: 'Could not restore the chapter', canRetry: true},
    );
  }

  async function deleteChapter() {
    const index = chapters.findIndex(({id}) => id === chapterId);
    await libraryStore.deleteChapter(project.id, chapterId);
    closeScreen();
    feedbackStore.showMessage({
      text: 'Chapter deleted',
      action: {label: 'Undo', onPress: () => restoreChapter(index)},
    });
  }

  const deleteButton = !isNewChapter && (
    <AppIconButton
      icon="trash-can-outline"
      label="Delete"
      onPress={() => feedbackStore.attemptAction(deleteChapter)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={isNewChapter ? 'New chapter' : 'Edit chapter'}
          subtitle={project.title}
          action={deleteButton}
        />
      }
      footer={<FormFooter form={form} onCancel={closeScreen} />}>
      <FormBody>
        <ChapterFields
          form={form}
          project={project}
          isNewChapter={isNewChapter}
        />
      </FormBody>
    </Screen>
  );
}
