import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {spacing} from '../theme';
import {AppButton} from './AppButton';

/** A row of FooterButtons at the bottom of a screen or sheet. */
export function Footer({children}) {
  const {colors} = useTheme();
  return (
    <SafeAreaView edges={['bottom']} style={{backgroundColor: colors.surface}}>
      <View style={[styles.row, {borderColor: colors.outlineVariant}]}>
        {children}
      </View>
    </SafeAreaView>
  );
}

export function FooterButton({isPrimary, ...buttonProps}) {
  return (
    <AppButton
      compact
      mode={isPrimary ? 'contained' : 'contained-tonal'}
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: {flexGrow: 1},
});
