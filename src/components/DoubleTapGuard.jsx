import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * Absorbs touches briefly after `layoutKey` changes. The second tap of a double
 * tap would otherwise press whichever button has appeared under the finger.
 */
export function DoubleTapGuard({layoutKey}) {
  const [settledKey, setSettledKey] = useState(layoutKey);

  useEffect(() => {
    const timeoutId = setTimeout(
      () => setSettledKey(layoutKey),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [layoutKey]);

  return layoutKey === settledKey ? null : (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
