import {Platform, StyleSheet} from 'react-native';
import {TextField} from '../forms/TextField';

export const TIME_FORMAT = 'h:mm:ss.mmm';

// The numeric keypads have no colon.
const KEYBOARD_TYPE = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
});

export function TimeField({hint, ...fieldProps}) {
  return (
    <TextField
      hint={hint ?? TIME_FORMAT}
      placeholder={TIME_FORMAT}
      keyboardType={KEYBOARD_TYPE}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      contentStyle={styles.digits}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  digits: {fontVariant: ['tabular-nums']},
});
