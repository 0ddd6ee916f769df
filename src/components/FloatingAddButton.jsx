import {StyleSheet} from 'react-native';
import {FAB, useTheme} from 'react-native-paper';
import {MAX_CONTROL_FONT_SCALE, spacing} from '../theme';

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export function FloatingAddButton({label, onPress}) {
  const {colors} = useTheme();
  return (
    <FAB
      icon="plus"
      label={label}
      labelMaxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      color={colors.onPrimary}
      style={[styles.button, {backgroundColor: colors.primary}]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-end', margin: spacing.lg, marginTop: 0},
});
