import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../theme';
import {AppIconButton} from './AppIconButton';
import {ControlText} from './AppText';

export function Header({title, subtitle, hasBackButton = true, action}) {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{backgroundColor: colors.surface, paddingTop: insets.top}}>
      <View style={[styles.row, {borderColor: colors.outlineVariant}]}>
        {hasBackButton && (
          <AppIconButton
            icon="arrow-left"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.titles, !hasBackButton && styles.leadingTitles]}>
          <ControlText variant="title" role="heading">
            {title}
          </ControlText>
          {subtitle ? (
            <ControlText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </ControlText>
          ) : null}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  titles: {flex: 1, paddingLeft: spacing.xs, paddingRight: spacing.sm},
  leadingTitles: {paddingLeft: spacing.md},
});
