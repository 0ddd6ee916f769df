import {useRef} from 'react';
import {StyleSheet, TouchableOpacity} from 'react-native';
import {useTheme} from 'react-native-paper';
import {AppIcon} from '../components/AppIcon';
import {ControlText} from '../components/AppText';
import {useStores} from '../stores/StoresContext';
import {CORNER_RADIUS, spacing, TOUCH_TARGET_SIZE} from '../theme';

// onPressOut precedes onPress, so a touch counts as cancelled only after this delay.
const CANCEL_DELAY_MS = 50;

/** Reads the position at touch-down and passes it to `onCapture` on release. */
export function CaptureButton({
  label,
  icon,
  variant,
  accessibilityHint,
  onCapture,
}) {
  const {playerStore} = useStores();
  const {colors} = useTheme();
  const touchDownPosition = useRef(null);
  const cancelTimeoutId = useRef(null);

  function handlePressIn() {
    clearTimeout(cancelTimeoutId.current);
    touchDownPosition.current = playerStore.readPositionMs();
  }

  function handlePressOut() {
    cancelTimeoutId.current = setTimeout(() => {
      touchDownPosition.current = null;
    }, CANCEL_DELAY_MS);
  }

  async function handlePress() {
    // A screen reader's activation has no touch-down.
    const position = touchDownPosition.current ?? playerStore.readPositionMs();
    touchDownPosition.current = null;
    onCapture(await position);
  }

  return (
    <TouchableOpacity
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityHint={accessibilityHint}
      activeOpacity={0.7}
      delayPressIn={0}
      style={[styles.button, {backgroundColor: colors.marker}]}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}>
      {icon && <AppIcon name={icon} color="onMarker" />}
      <ControlText variant={variant} color="onMarker">
        {label}
      </ControlText>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: CORNER_RADIUS,
  },
});
