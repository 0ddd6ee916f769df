import Slider from '@react-native-community/slider';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useStore} from 'zustand';
import {useStores} from '../stores/StoresContext';
import {TOUCH_TARGET_SIZE} from '../theme';
import {formatTimestamp} from '../time/timestamp';
import {ChapterTicks} from './ChapterTicks';

// Without a step Android has 128 positions. The count is fixed because the
// library allocates an array with one element per step on every render.
const STEP_COUNT = 2000;

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
const ADJUST_DELTAS_MS = {increment: 10000, decrement: -10000};

function PositionSlider({durationMs}) {
  const {playerStore, positionStore} = useStores();
  const {colors} = useTheme();
  const positionMs = useStore(
    positionStore,
    state => state.scrubPositionMs ?? state.positionMs,
  );

  useEffect(() => () => positionStore.setScrubPosition(null), [positionStore]);

  function handleValueChange(valueMs) {
    // On Android an arrow key emits this event too, with no onSlidingComplete.
    if (positionStore.getState().scrubPositionMs !== null) {
      positionStore.setScrubPosition(Math.round(valueMs));
    }
  }

  function handleSlidingComplete(valueMs) {
    playerStore.seekTo(valueMs);
    positionStore.setScrubPosition(null);
  }

  return (
    <Slider
      testID="position-slider"
      value={positionMs}
      maximumValue={durationMs}
      step={Math.ceil(durationMs / STEP_COUNT)}
      tapToSeek
      minimumTrackTintColor={colors.panelAccent}
      maximumTrackTintColor={colors.panelTrack}
      thumbTintColor={colors.onPanel}
      style={styles.slider}
      onSlidingStart={() => positionStore.setScrubPosition(positionMs)}
      onValueChange={handleValueChange}
      onSlidingComplete={handleSlidingComplete}
    />
  );
}

/** Screen readers adjust the wrapper, because the native slider speaks every progress event. */
export function Scrubber({timeline, durationMs}) {
  const {playerStore, positionStore} = useStores();
  const announcedPositionMs = useStore(
    positionStore,
    state => state.announcedPositionMs,
  );
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel="Playback position"
      aria-valuetext={`${formatTimestamp(announcedPositionMs)} of ${formatTimestamp(durationMs)}`}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event =>
        playerStore.skipBy(ADJUST_DELTAS_MS[event.nativeEvent.actionName])
      }>
      <View aria-hidden>
        <ChapterTicks timeline={timeline} durationMs={durationMs} />
        <PositionSlider durationMs={durationMs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: {height: TOUCH_TARGET_SIZE},
});
