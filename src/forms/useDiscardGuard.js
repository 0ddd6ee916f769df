import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {Keyboard} from 'react-native';
import {useStores} from '../stores/StoresContext';

export function confirmDiscard(feedbackStore) {
  Keyboard.dismiss();
  return feedbackStore.requestConfirmation({
    title: 'Discard changes?',
    text: 'What you changed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}

/**
 * Asks for confirmation before the screen is removed while `isDirty`. Returns
 * `closeScreen`, which skips the dialog and goes back unless given `navigate`.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const {feedbackStore} = useStores();
  const isClosing = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    if (isClosing.current || (await confirmDiscard(feedbackStore))) {
      navigation.dispatch(data.action);
    }
  });

  return function closeScreen(navigate = navigation.goBack) {
    // A save can resolve after the user has left, and must not close another screen.
    if (navigation.isFocused()) {
      isClosing.current = true;
      navigate();
    }
  };
}
