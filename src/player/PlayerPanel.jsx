import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {AppButton} from '../components/AppButton';
import {AppIcon} from '../components/AppIcon';
import {ControlText} from '../components/AppText';
import {useProjectActions} from '../projects/useProjectActions';
import {useStores} from '../stores/StoresContext';
import {CORNER_RADIUS, spacing} from '../theme';
import {PlayerControls} from './PlayerControls';

const ATTACHING_PROMPT = {
  icon: 'waveform',
  title: 'Reading the file…',
  text: 'A long episode can take a few seconds.',
};
const NO_AUDIO_PROMPT = {
  icon: 'volume-off',
  title: 'Attach audio first',
  text: 'Pick the episode’s file to listen and mark chapters.',
  actionLabel: 'Attach',
};
const UNAVAILABLE_PROMPT = {
  icon: 'file-alert-outline',
  title: 'Audio file unavailable',
  text: 'It may have been moved or deleted. Your chapters are unchanged.',
  actionLabel: 'Reattach',
};

function AudioPrompt({project, icon, title, text, actionLabel}) {
  const {attachAudio} = useProjectActions(project);
  return (
    <View style={styles.prompt}>
      <AppIcon name={icon} color="onPanelVariant" size={32} />
      <ControlText variant="title" color="onPanel" role="alert">
        {title}
      </ControlText>
      <ControlText
        color="onPanelVariant"
        numberOfLines={4}
        style={styles.promptText}>
        {text}
      </ControlText>
      {actionLabel && (
        <AppButton mode="contained" label={actionLabel} onPress={attachAudio} />
      )}
    </View>
  );
}

function useAudioPrompt(project) {
  const {audioStore, playerStore} = useStores();
  const isAttaching = useStore(audioStore, state => state.isAttaching);
  const hasError = useStore(playerStore, state => state.error !== null);
  if (isAttaching) {
    return ATTACHING_PROMPT;
  }
  if (project.audioUri === null) {
    return NO_AUDIO_PROMPT;
  }
  return hasError ? UNAVAILABLE_PROMPT : null;
}

/** The dark panel: the controls, or the reason why there is nothing to play. */
export function PlayerPanel({project, ...controlsProps}) {
  const {colors} = useTheme();
  const prompt = useAudioPrompt(project);
  return (
    <SafeAreaView
      edges={['bottom']}
      style={[styles.panel, {backgroundColor: colors.panel}]}>
      {prompt ? (
        <AudioPrompt project={project} {...prompt} />
      ) : (
        <PlayerControls
          durationMs={project.audioDurationMs}
          {...controlsProps}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  prompt: {alignItems: 'center', gap: spacing.sm, padding: spacing.lg},
  promptText: {textAlign: 'center', marginBottom: spacing.sm},
});
