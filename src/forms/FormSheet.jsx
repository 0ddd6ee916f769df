import {usePreventRemove} from '@react-navigation/native';
import {Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {Modal} from 'react-native-paper';
import {AppText} from '../components/AppText';
import {MessageSnackbar} from '../components/MessageSnackbar';
import {useStores} from '../stores/StoresContext';
import {CORNER_RADIUS} from '../theme';
import {FormBody} from './FormBody';
import {FormFooter} from './FormFooter';
import {confirmDiscard} from './useDiscardGuard';

/** A form at the bottom of the screen. Pass it to Screen as `sheet`. */
export function FormSheet({title, form, submitLabel, onCancel, children}) {
  const {feedbackStore} = useStores();

  async function handleBack() {
    if (!form.isDirty || (await confirmDiscard(feedbackStore))) {
      onCancel();
    }
  }

  // The iOS back swipe acts on the sheet, as Android's back button does.
  usePreventRemove(true, handleBack);

  return (
    <Modal
      visible
      dismissable={false}
      dismissableBackButton
      style={styles.wrapper}
      contentContainerStyle={styles.container}
      onDismiss={handleBack}>
      <Pressable
        accessible={false}
        testID="sheet-backdrop"
        style={styles.backdrop}
        onPress={() => Keyboard.dismiss()}
      />
      <MessageSnackbar />
      <View style={styles.sheet}>
        <FormBody>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {children}
        </FormBody>
        <FormFooter form={form} submitLabel={submitLabel} onCancel={onCancel} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  wrapper: {marginBottom: 0},
  container: {height: '100%'},
  backdrop: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
