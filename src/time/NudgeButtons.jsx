import {StyleSheet, View} from 'react-native';
import {AppButton} from '../components/AppButton';
import {spacing} from '../theme';

const NUDGES = [
  {deltaMs: -1000, label: '−1 s'},
  {deltaMs: -100, label: '−100 ms'},
  {deltaMs: 100, label: '+100 ms'},
  {deltaMs: 1000, label: '+1 s'},
];

export function NudgeButtons({onNudge, ...buttonProps}) {
  return (
    <View style={styles.row}>
      {NUDGES.map(({deltaMs, label}) => (
        <AppButton
          key={deltaMs}
          compact
          label={label}
          style={styles.button}
          onPress={() => onNudge(deltaMs)}
          {...buttonProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  button: {flexGrow: 1, flexShrink: 1},
});
