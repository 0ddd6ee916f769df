import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {spacing} from '../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

/** An icon, a title over a subtitle, and a trailing element. */
export function ListRow({
  icon,
  iconColor = 'primary',
  title,
  subtitle,
  trailing,
}) {
  return (
    <View style={styles.row}>
      {icon && <AppIcon name={icon} color={iconColor} />}
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

export function PressableListRow({
  role = 'button',
  isChecked,
  onPress,
  style,
  ...rowProps
}) {
  return (
    <TouchableRipple
      role={role}
      aria-checked={isChecked}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      style={style}
      onPress={onPress}>
      <ListRow {...rowProps} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: {flex: 1, gap: 2},
});
