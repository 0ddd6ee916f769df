import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';
import {spacing, TOUCH_TARGET_SIZE} from '../theme';
import {AppIcon} from './AppIcon';
import {ControlText} from './AppText';
import {Card} from './Card';

/** A single choice among `options` of {value, label}. Paper's SegmentedButtons is under 48 points. */
export function SegmentedControl({options, value, onChange}) {
  const {colors} = useTheme();
  return (
    <Card style={styles.control}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <TouchableRipple
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            accessibilityLabel={option.label}
            style={[
              styles.segment,
              isChecked && {backgroundColor: colors.primaryContainer},
            ]}
            onPress={() => onChange(option.value)}>
            <View style={styles.label}>
              {isChecked && <AppIcon name="check" color="primary" size={18} />}
              <ControlText
                variant="label"
                color={isChecked ? 'primary' : 'onSurfaceVariant'}>
                {option.label}
              </ControlText>
            </View>
          </TouchableRipple>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  control: {flexDirection: 'row'},
  segment: {flex: 1},
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
