import {useRef} from 'react';

/**
 * Returns `submitOnce(runSubmit)`, which ignores calls while a submit is pending
 * and after one has succeeded. `runSubmit` resolves with whether it succeeded.
 */
export function useSubmitLock() {
  const isLocked = useRef(false);
  return async function submitOnce(runSubmit) {
    if (!isLocked.current) {
      isLocked.current = true;
      isLocked.current = await runSubmit();
    }
  };
}
