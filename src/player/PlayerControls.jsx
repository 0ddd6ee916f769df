import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useStore} from 'zustand';
import {useStores} from '../stores/StoresContext';
import {spacing} from '../theme';
import {NudgeButtons} from '../time/NudgeButtons';
import {CaptureButton} from './CaptureButton';
import {Clock} from './Clock';
import {Scrubber} from './Scrubber';
import {SpeedButton} from './SpeedButton';
import {TransportControls} from './TransportControls';

function BusyIndicator() {
  const {playerStore} = useStores();
  const isBusy = useStore(
    playerStore,
    state => !state.isLoaded || state.isSeeking,
  );
  const {colors} = useTheme();
  return isBusy ? (
    <ActivityIndicator
      accessibilityLabel="Loading audio"
      color={colors.onPanelVariant}
    />
  ) : null;
}

export function PlayerControls({
  timeline,
  durationMs,
  onPressClock,
  onAddChapter,
}) {
  const {playerStore} = useStores();
  const {colors} = useTheme();
  return (
    <>
      <View style={styles.clockRow}>
        <Clock durationMs={durationMs} onPress={onPressClock} />
        <BusyIndicator />
        <SpeedButton />
      </View>
      <Scrubber timeline={timeline} durationMs={durationMs} />
      <NudgeButtons
        textColor={colors.panelAccent}
        onNudge={playerStore.skipBy}
      />
      <View style={styles.mainControls}>
        <TransportControls />
        <CaptureButton
          icon="bookmark-plus"
          label="Add chapter here"
          variant="heading"
          onCapture={onAddChapter}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  clockRow: {flexDirection: 'row', alignItems: 'center'},
  mainControls: {gap: spacing.md, paddingTop: spacing.xs},
});
