import {checkTimestamp} from '../forms/fieldRules';
import {FormSheet} from '../forms/FormSheet';
import {useForm} from '../forms/useForm';
import {useStores} from '../stores/StoresContext';
import {TIME_FORMAT, TimeField} from '../time/TimeField';
import {formatTimestamp, parseTimestamp} from '../time/timestamp';

export function GoToTimeSheet({initialPositionMs, durationMs, onClose}) {
  const {playerStore} = useStores();
  const form = useForm({
    initialValues: {time: formatTimestamp(initialPositionMs)},
    rules: {time: checkTimestamp},
    onSubmit: ({time}) => {
      // Pauses so that the position still equals the typed time at the next capture.
      playerStore.pausePlayback();
      playerStore.seekTo(parseTimestamp(time));
      onClose();
      return true;
    },
  });

  return (
    <FormSheet
      title="Go to time"
      form={form}
      submitLabel="Go"
      onCancel={onClose}>
      <TimeField
        label="Time"
        hint={`${TIME_FORMAT}, up to ${formatTimestamp(durationMs)}`}
        isSelectedOnMount
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('time')}
      />
    </FormSheet>
  );
}
