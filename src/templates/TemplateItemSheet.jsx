import {useTheme} from 'react-native-paper';
import {
  formatChapterValues,
  parseChapterValues,
  UNPLACED_CHAPTER_RULES,
} from '../chapters/chapterForm';
import {AppButton} from '../components/AppButton';
import {FormSheet} from '../forms/FormSheet';
import {TextField} from '../forms/TextField';
import {useForm} from '../forms/useForm';
import {TIME_FORMAT, TimeField} from '../time/TimeField';

export function TemplateItemSheet({
  draft,
  isNewItem,
  onDone,
  onDelete,
  onCancel,
}) {
  const {colors} = useTheme();
  const form = useForm({
    initialValues: formatChapterValues(draft),
    rules: UNPLACED_CHAPTER_RULES,
    onSubmit: values => {
      onDone({...draft, ...parseChapterValues(values)});
      return true;
    },
  });

  return (
    <FormSheet
      title={isNewItem ? 'New item' : 'Edit item'}
      form={form}
      submitLabel="Done"
      onCancel={onCancel}>
      <TextField
        label="Title"
        autoFocus={isNewItem}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('title')}
      />
      <TimeField
        label="Start time"
        hint={`${TIME_FORMAT}, or empty to set it while listening`}
        {...form.getFieldProps('startTime')}
      />
      <TextField label="Note" multiline {...form.getFieldProps('note')} />
      {!isNewItem && (
        <AppButton
          icon="trash-can-outline"
          label="Delete item"
          textColor={colors.error}
          onPress={onDelete}
        />
      )}
    </FormSheet>
  );
}
