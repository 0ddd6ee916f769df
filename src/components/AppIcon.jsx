import {View} from 'react-native';
import {Icon, useTheme} from 'react-native-paper';

/** A decorative icon. `color` is the name of a theme colour. */
export function AppIcon({name, color = 'onSurfaceVariant', size = 24}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Icon source={name} color={colors[color]} size={size} />
    </View>
  );
}
