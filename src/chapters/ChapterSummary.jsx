import {StyleSheet, View} from 'react-native';
import {AppIcon} from '../components/AppIcon';
import {AppText} from '../components/AppText';
import {formatSingleLine, formatTitle} from '../text/lines';
import {spacing} from '../theme';
import {formatStartTime} from './chapterLabels';
import {SEVERITY_ICONS, SEVERITY_LABELS} from './issues';

/** The content of a row: start time, severity, title and the start of the note. */
export function ChapterSummary({chapter, severity}) {
  return (
    <View style={styles.summary}>
      <View style={styles.timeRow}>
        <AppText variant="time" color="onSurfaceVariant" style={styles.time}>
          {formatStartTime(chapter)}
        </AppText>
        {severity && (
          <>
            <AppIcon
              name={SEVERITY_ICONS[severity]}
              color={severity}
              size={16}
            />
            <AppText variant="caption" color={severity}>
              {SEVERITY_LABELS[severity]}
            </AppText>
          </>
        )}
      </View>
      <AppText variant="heading" numberOfLines={2}>
        {formatTitle(chapter.title)}
      </AppText>
      {chapter.note ? (
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
          {formatSingleLine(chapter.note)}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 2, paddingLeft: spacing.lg, paddingVertical: spacing.md},
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  time: {marginRight: spacing.xs},
});
