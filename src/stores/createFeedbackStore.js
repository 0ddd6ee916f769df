import {createStore} from 'zustand/vanilla';
import {UserError} from './UserError';

const WRITE_FAILURE = {text: 'Could not save the change. Try again.'};

/** Holds the snackbar message and the confirmation dialog. */
export function createFeedbackStore() {
  const store = createStore(() => ({message: null, confirmation: null}));
  let messageCount = 0;

  /** `message` is {text, action?: {label, onPress}}. */
  function showMessage(message) {
    messageCount += 1;
    store.setState({message: {...message, id: messageCount}});
  }

  function dismissMessage() {
    store.setState({message: null});
  }

  /**
   * Runs `runAction` and resolves with whether it succeeded. A rejection shows
   * the message of a UserError, or else `failure.text`. With `failure.canRetry`,
   * that text has a Retry button, which runs `runAction` again.
   */
  async function attemptAction(runAction, failure = WRITE_FAILURE) {
    if (store.getState().message?.isFailure) {
      dismissMessage();
    }
    try {
      await runAction();
      return true;
    } catch (error) {
      if (error instanceof UserError) {
        showMessage({text: error.message, isFailure: true});
      } else {
        console.warn('Action failed', error);
        const retryAction = {
          label: 'Retry',
          onPress: () => attemptAction(runAction, failure),
        };
        showMessage({
          text: failure.text,
          action: failure.canRetry ? retryAction : undefined,
          isFailure: true,
        });
      }
      return false;
    }
  }

  /** Shows {title, text, confirmLabel, cancelLabel?} and resolves with whether it was confirmed. */
  function requestConfirmation(dialog) {
    return new Promise(resolve => {
      store.setState({confirmation: {...dialog, resolve}});
    });
  }

  function resolveConfirmation(isConfirmed) {
    store.getState().confirmation?.resolve(isConfirmed);
    store.setState({confirmation: null});
  }

  /** Cancels the dialog and dismisses the message, unless it has an action such as Undo. */
  function clearScreenFeedback() {
    if (!store.getState().message?.action) {
      dismissMessage();
    }
    resolveConfirmation(false);
  }

  return {
    ...store,
    showMessage,
    dismissMessage,
    attemptAction,
    requestConfirmation,
    resolveConfirmation,
    clearScreenFeedback,
  };
}
