import {useEffect} from 'react';
import {AccessibilityInfo, Platform, StyleSheet} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useStore} from 'zustand';
import {useStores} from '../stores/StoresContext';
import {CORNER_RADIUS, TOUCH_TARGET_SIZE} from '../theme';

export function MessageSnackbar() {
  const {feedbackStore} = useStores();
  const message = useStore(feedbackStore, state => state.message);

  useEffect(() => {
    // Paper's snackbar is a live region, which only Android announces.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message.text);
    }
  }, [message]);

  if (!message) {
    return null;
  }
  const {id, text, action, isFailure} = message;
  return (
    <Snackbar
      key={id}
      testID="snackbar"
      visible
      action={action && {...action, contentStyle: styles.action}}
      duration={
        action || isFailure ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT
      }
      style={styles.snackbar}
      wrapperStyle={styles.wrapper}
      onDismiss={feedbackStore.dismissMessage}>
      {text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {position: 'relative', paddingBottom: 0},
  snackbar: {borderRadius: CORNER_RADIUS},
  action: {minHeight: TOUCH_TARGET_SIZE},
});
