import {memo} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

// Chapters less than about one point apart share a tick, which bounds the view count.
const TICK_POSITION_COUNT = 400;

// The distance from the slider's edge to the centre of its thumb at either end.
const TRACK_INSET = Platform.select({android: 16, ios: 14, default: 10});

export const ChapterTicks = memo(function ChapterTicksContent({
  timeline,
  durationMs,
}) {
  const {colors} = useTheme();
  const tickPositions = new Set(
    timeline
      .filter(({startMs}) => startMs >= 0 && startMs <= durationMs)
      .map(({startMs}) =>
        Math.round((startMs / durationMs) * TICK_POSITION_COUNT),
      ),
  );
  return (
    <View style={styles.track}>
      {[...tickPositions].map(tickPosition => (
        <View
          key={tickPosition}
          testID="chapter-tick"
          style={[
            styles.tick,
            {
              left: `${(tickPosition * 100) / TICK_POSITION_COUNT}%`,
              backgroundColor: colors.marker,
            },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: '50%',
    left: TRACK_INSET,
    right: TRACK_INSET,
    pointerEvents: 'none',
  },
  tick: {
    position: 'absolute',
    top: -9,
    width: 2,
    height: 18,
    marginLeft: -1,
    borderRadius: 1,
  },
});
