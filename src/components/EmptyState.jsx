import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {spacing} from '../theme';
import {AppIcon} from './AppIcon';
import {AppText} from './AppText';

/** Fills a screen that has no content. `children` are its action buttons. */
export function EmptyState({icon, title, text, children}) {
  const {colors} = useTheme();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={[styles.icon, {backgroundColor: colors.primaryContainer}]}>
        <AppIcon name={icon} color="primary" size={32} />
      </View>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {text && (
        <AppText color="onSurfaceVariant" style={styles.text}>
          {text}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  icon: {padding: spacing.lg, borderRadius: 32, marginBottom: spacing.sm},
  text: {textAlign: 'center'},
  actions: {gap: spacing.sm, marginTop: spacing.md},
});
