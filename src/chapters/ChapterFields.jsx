import {StyleSheet, View} from 'react-native';
import {TextField} from '../forms/TextField';
import {spacing} from '../theme';
import {NudgeButtons} from '../time/NudgeButtons';
import {TimeField} from '../time/TimeField';
import {clampTime, formatTimestamp, parseTimestamp} from '../time/timestamp';
import {PreviewButton} from './PreviewButton';
import {getRangeMessage} from './validateChapters';

/** The fields of the Chapter editor and the add-chapter sheet. */
export function ChapterFields({form, project, isNewChapter}) {
  const {audioDurationMs} = project;
  const startTimeProps = form.getFieldProps('startTime');
  const startMs = parseTimestamp(form.values.startTime);

  function nudgeStartTime(deltaMs) {
    const nextStartMs = clampTime(startMs + deltaMs, audioDurationMs);
    startTimeProps.onChangeText(formatTimestamp(nextStartMs));
  }

  return (
    <>
      <View style={styles.timeRow}>
        <View style={styles.timeField}>
          <TimeField
            label="Start time"
            hint={
              startMs === null
                ? null
                : getRangeMessage(startMs, audioDurationMs)
            }
            {...startTimeProps}
          />
        </View>
        <PreviewButton project={project} startMs={startMs} />
      </View>
      <NudgeButtons
        mode="contained-tonal"
        disabled={startMs === null}
        onNudge={nudgeStartTime}
      />
      <TextField
        label="Title"
        isSelectedOnMount={isNewChapter}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getFieldProps('title')}
      />
      <TextField label="Note" multiline {...form.getFieldProps('note')} />
    </>
  );
}

const styles = StyleSheet.create({
  timeRow: {flexDirection: 'row', gap: spacing.sm},
  timeField: {flex: 1},
});
