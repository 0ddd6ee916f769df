import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {TextInput, useTheme} from 'react-native-paper';
import {AppText} from '../components/AppText';
import {CORNER_RADIUS, MAX_CONTROL_FONT_SCALE, spacing} from '../theme';

/** Has no maxLength, which would cut pasted text silently; `error` reports the excess. */
export function TextField({
  label,
  error,
  hint,
  isSelectedOnMount,
  ...inputProps
}) {
  const {colors} = useTheme();
  const inputRef = useRef(null);
  const caption = error ?? hint;

  // iOS applies selectTextOnFocus on a focus() call, but not on autoFocus.
  useEffect(() => {
    if (isSelectedOnMount) {
      inputRef.current.focus();
    }
  }, [isSelectedOnMount]);

  return (
    <View>
      <TextInput
        ref={inputRef}
        mode="outlined"
        selectTextOnFocus={isSelectedOnMount}
        label={label}
        accessibilityLabel={label}
        accessibilityHint={caption}
        error={Boolean(error)}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={{backgroundColor: colors.surface}}
        outlineStyle={styles.outline}
        contentStyle={inputProps.multiline && styles.multiline}
        {...inputProps}
      />
      {caption && (
        <AppText
          variant="caption"
          color={error ? 'error' : 'onSurfaceVariant'}
          aria-live="polite"
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: CORNER_RADIUS},
  multiline: {minHeight: 80, maxHeight: 160},
  caption: {paddingHorizontal: spacing.lg, paddingTop: spacing.xs},
});
