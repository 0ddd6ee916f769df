import {StyleSheet} from 'react-native';
import {IconButton, useTheme} from 'react-native-paper';
import {TOUCH_TARGET_SIZE} from '../theme';

export function AppIconButton({
  label,
  color = 'onSurface',
  style,
  ...buttonProps
}) {
  const {colors} = useTheme();
  return (
    <IconButton
      accessibilityLabel={label}
      iconColor={colors[color]}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    margin: 0,
  },
});
