import {ChapterFields} from '../chapters/ChapterFields';
import {
  CHAPTER_RULES,
  formatChapterValues,
  parseChapterValues,
} from '../chapters/chapterForm';
import {FormSheet} from '../forms/FormSheet';
import {useForm} from '../forms/useForm';
import {useStores} from '../stores/StoresContext';

export function AddChapterSheet({project, draft, wasPlaying, onClose}) {
  const {libraryStore, feedbackStore} = useStores();
  const form = useForm({
    initialValues: formatChapterValues(draft),
    rules: CHAPTER_RULES,
    onSubmit: values =>
      feedbackStore.attemptAction(() =>
        saveChapter(parseChapterValues(values)),
      ),
  });

  async function saveChapter(fields) {
    await libraryStore.addChapter(project.id, fields);
    onClose({shouldResume: true});
  }

  return (
    <FormSheet
      title="New chapter"
      form={form}
      onCancel={() => onClose({shouldResume: wasPlaying})}>
      <ChapterFields form={form} project={project} isNewChapter />
    </FormSheet>
  );
}
