import {StyleSheet} from 'react-native';
import {Button} from 'react-native-paper';
import {
  CORNER_RADIUS,
  MAX_CONTROL_FONT_SCALE,
  TOUCH_TARGET_SIZE,
} from '../theme';

export function AppButton({label, style, ...buttonProps}) {
  return (
    <Button
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.button, style]}
      contentStyle={styles.content}
      {...buttonProps}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: CORNER_RADIUS},
  content: {minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE},
});
