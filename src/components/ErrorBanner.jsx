import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {CORNER_RADIUS, spacing} from '../theme';
import {AppButton} from './AppButton';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

export function ErrorBanner({text, actionLabel, onAction}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.banner, {backgroundColor: colors.errorContainer}]}>
      <AppIcon name="alert-circle" color="error" />
      <AppText role="alert" variant="label" style={styles.text}>
        {text}
      </AppText>
      <AppButton
        compact
        label={actionLabel}
        textColor={colors.error}
        onPress={onAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: CORNER_RADIUS,
  },
  text: {flex: 1},
});
