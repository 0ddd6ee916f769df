import {ScrollView, StyleSheet} from 'react-native';
import {Dialog, useTheme} from 'react-native-paper';
import {CORNER_RADIUS, spacing} from '../theme';
import {AppButton} from './AppButton';
import {AppText} from './AppText';

export function ConfirmationDialog({
  title,
  text,
  confirmLabel,
  cancelLabel = 'Cancel',
  onClose,
}) {
  const {colors} = useTheme();
  const handleCancel = () => onClose(false);

  return (
    <Dialog visible style={styles.dialog} onDismiss={handleCancel}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant">{text}</AppText>
      </ScrollView>
      <Dialog.Actions style={styles.actions}>
        <AppButton label={cancelLabel} onPress={handleCancel} />
        <AppButton
          label={confirmLabel}
          textColor={colors.error}
          onPress={() => onClose(true)}
        />
      </Dialog.Actions>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {borderRadius: CORNER_RADIUS, maxHeight: '90%'},
  content: {gap: spacing.sm, paddingHorizontal: spacing.xl},
  actions: {
    flexWrap: 'wrap',
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
