import {StyleSheet, TouchableOpacity, View} from 'react-native';
import {useStore} from 'zustand';
import {ControlText} from '../components/AppText';
import {useStores} from '../stores/StoresContext';
import {spacing, TOUCH_TARGET_SIZE} from '../theme';
import {formatTimestamp} from '../time/timestamp';

function PositionText() {
  const {positionStore} = useStores();
  const positionMs = useStore(
    positionStore,
    state => state.scrubPositionMs ?? state.positionMs,
  );
  return (
    <ControlText testID="position" variant="clock" color="onPanel">
      {formatTimestamp(positionMs)}
    </ControlText>
  );
}

export function Clock({durationMs, onPress}) {
  const {positionStore} = useStores();
  const announcedPositionMs = useStore(
    positionStore,
    state => state.announcedPositionMs,
  );
  return (
    <TouchableOpacity
      accessibilityRole="button"
      accessibilityLabel="Go to time"
      aria-valuetext={formatTimestamp(announcedPositionMs)}
      style={styles.button}
      onPress={onPress}>
      <View aria-hidden style={styles.times}>
        <PositionText />
        <ControlText variant="time" color="onPanelVariant">
          / {formatTimestamp(durationMs)}
        </ControlText>
      </View>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE},
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
