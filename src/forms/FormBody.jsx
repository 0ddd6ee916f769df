import {ScrollView, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {spacing} from '../theme';

export function FormBody({children}) {
  const {colors} = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{backgroundColor: colors.surface}}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
});
