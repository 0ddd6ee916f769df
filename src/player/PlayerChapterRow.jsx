import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';
import {formatChapterLabel, formatStartTime} from '../chapters/chapterLabels';
import {isPlaced} from '../chapters/chapterOrder';
import {AppIconButton} from '../components/AppIconButton';
import {ControlText} from '../components/AppText';
import {useStores} from '../stores/StoresContext';
import {formatTitle} from '../text/lines';
import {spacing} from '../theme';
import {CaptureButton} from './CaptureButton';

export const PlayerChapterRow = memo(function PlayerChapterRowContent({
  chapter,
  isActive,
  hasAudio,
  height,
  timeWidth,
}) {
  const {id: chapterId, projectId} = chapter;
  const navigation = useNavigation();
  const {libraryStore, playerStore, feedbackStore} = useStores();
  const {colors} = useTheme();
  const title = formatTitle(chapter.title);
  const backgroundColor = isActive ? colors.markerContainer : colors.surface;

  function setChapterStart(startMs) {
    feedbackStore.attemptAction(
      () => libraryStore.setChapterStart(projectId, chapterId, startMs),
      {text: 'Could not save the start time', canRetry: true},
    );
  }

  return (
    <View
      style={[
        styles.row,
        {height, backgroundColor, borderColor: colors.outlineVariant},
      ]}>
      <View
        style={[styles.activeBar, isActive && {backgroundColor: colors.marker}]}
      />
      <TouchableRipple
        role="button"
        accessibilityLabel={formatChapterLabel(chapter)}
        aria-selected={isActive}
        disabled={!hasAudio || !isPlaced(chapter)}
        style={styles.seekButton}
        onPress={() => playerStore.seekTo(chapter.startMs)}>
        <View style={styles.labels}>
          <ControlText
            variant="time"
            color="onSurfaceVariant"
            style={
              isPlaced(chapter)
                ? {minWidth: timeWidth}
                : [styles.missingTime, {width: timeWidth}]
            }>
            {formatStartTime(chapter)}
          </ControlText>
          <ControlText
            numberOfLines={2}
            style={[styles.title, isActive && styles.activeTitle]}>
            {title}
          </ControlText>
        </View>
      </TouchableRipple>
      {hasAudio && !isPlaced(chapter) && (
        <CaptureButton
          label="Set to current"
          variant="label"
          accessibilityHint={`Starts ${title} at the current position`}
          onCapture={setChapterStart}
        />
      )}
      <AppIconButton
        icon="pencil-outline"
        label={`Edit ${title}`}
        color="onSurfaceVariant"
        size={20}
        onPress={() =>
          navigation.navigate('ChapterEditor', {projectId, chapterId})
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  activeBar: {alignSelf: 'stretch', width: spacing.xs},
  seekButton: {flex: 1, alignSelf: 'stretch', justifyContent: 'center'},
  labels: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  // Shrinks so that the title keeps its minWidth beside "Set to current".
  missingTime: {flexShrink: 1},
  title: {flex: 1, minWidth: 104},
  activeTitle: {fontWeight: '700'},
});
