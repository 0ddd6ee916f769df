import {Text} from 'react-native';
import {useTheme} from 'react-native-paper';
import {MAX_CONTROL_FONT_SCALE, typography} from '../theme';

/** `variant` is a key of `typography`, and `color` is the name of a theme colour. */
export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[typography[variant], {color: colors[color]}, style]}
      {...textProps}
    />
  );
}

/** One line of text in a control or a row of fixed height. */
export function ControlText(props) {
  return (
    <AppText
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      {...props}
    />
  );
}
