import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useStores} from '../stores/StoresContext';
import {ConfirmationDialog} from './ConfirmationDialog';
import {DoubleTapGuard} from './DoubleTapGuard';
import {MessageSnackbar} from './MessageSnackbar';

/**
 * The frame of every screen. The focused one hosts the snackbar and the dialog,
 * because a native modal screen would cover them at the root of the app.
 */
export function Screen({header, footer, floatingButton, sheet, children}) {
  const isFocused = useIsFocused();
  const {feedbackStore} = useStores();
  const confirmation = useStore(feedbackStore, state =>
    isFocused ? state.confirmation : null,
  );
  const insets = useSafeAreaInsets();
  const hasSheet = Boolean(sheet);
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={styles.fill} aria-hidden={confirmation !== null}>
        <View style={styles.fill} aria-hidden={hasSheet}>
          {header}
          <View style={[styles.fill, {marginBottom: bottomInset}]}>
            {children}
            <View style={styles.overlay}>
              {isFocused && !hasSheet && <MessageSnackbar />}
              {floatingButton}
            </View>
          </View>
          {footer}
        </View>
        {sheet}
        <DoubleTapGuard layoutKey={hasSheet} />
      </View>
      {confirmation && (
        <ConfirmationDialog
          {...confirmation}
          onClose={feedbackStore.resolveConfirmation}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: 'box-none',
  },
});
