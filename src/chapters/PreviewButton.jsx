import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppButton} from '../components/AppButton';
import {ControlText} from '../components/AppText';
import {useStores} from '../stores/StoresContext';
import {spacing} from '../theme';

function getUnavailableReason({project, startMs, hasError}) {
  if (project.audioUri === null) {
    return 'No audio attached';
  }
  if (hasError) {
    return 'Audio file unavailable';
  }
  return startMs >= project.audioDurationMs ? 'No audio from here' : null;
}

/** Plays five seconds from `startMs`, which is null while the time field has no valid time. */
export function PreviewButton({project, startMs}) {
  const {playerStore} = useStores();
  const isPlaying = useStore(playerStore, state => state.isPlaying);
  const hasError = useStore(playerStore, state => state.error !== null);
  const unavailableReason = getUnavailableReason({project, startMs, hasError});

  useEffect(() => () => playerStore.exitPreview(), [playerStore]);

  return (
    <View style={styles.preview}>
      <AppButton
        mode="contained-tonal"
        compact
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop' : 'Preview'}
        accessibilityHint="Plays 5 seconds from the start time"
        disabled={
          !isPlaying && (startMs === null || unavailableReason !== null)
        }
        onPress={() =>
          isPlaying
            ? playerStore.pausePlayback()
            : playerStore.startPreview(startMs)
        }
      />
      {unavailableReason && (
        <ControlText
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={2}
          style={styles.reason}>
          {unavailableReason}
        </ControlText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {width: 128, gap: spacing.xs, paddingTop: spacing.sm},
  reason: {textAlign: 'center'},
});
