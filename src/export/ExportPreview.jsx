import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {AppText} from '../components/AppText';
import {CORNER_RADIUS, spacing} from '../theme';
import {splitIntoBlocks} from './splitIntoBlocks';

/** A virtualized view of `text`. `children` scroll with it, above the preview. */
export function ExportPreview({fileName, text, children}) {
  const {colors} = useTheme();
  const blocks = useMemo(() => splitIntoBlocks(text), [text]);
  const panelStyle = {backgroundColor: colors.panel};
  return (
    <FlatList
      data={blocks}
      renderItem={({item}) => (
        <AppText
          testID="export-preview"
          selectable
          variant="code"
          color="onPanel"
          style={[styles.block, panelStyle]}>
          {item}
        </AppText>
      )}
      initialNumToRender={1}
      // On Android, clipping a selectable Text disables its selection.
      removeClippedSubviews={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <View style={[styles.panelTop, panelStyle]}>
            <AppText
              variant="caption"
              color="onPanelVariant"
              numberOfLines={1}
              ellipsizeMode="middle">
              {fileName}
            </AppText>
          </View>
        </View>
      }
      ListFooterComponent={<View style={[styles.panelBottom, panelStyle]} />}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg},
  header: {gap: spacing.md},
  panelTop: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
  },
  block: {paddingHorizontal: spacing.lg},
  panelBottom: {
    height: spacing.lg,
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
});
