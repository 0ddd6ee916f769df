import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
// The package's lib/ directory was compiled for an older worklets runtime.
import DraggableFlatList from 'react-native-draggable-flatlist/src';
import {TouchableRipple, useTheme} from 'react-native-paper';
import {TOUCH_TARGET_SIZE} from '../theme';
import {AppIcon} from './AppIcon';

const MOVE_ACTIONS = [
  {name: 'moveUp', label: 'Move up'},
  {name: 'moveDown', label: 'Move down'},
];
const INDEX_OFFSETS = {moveUp: -1, moveDown: 1};

/**
 * A virtualized list of `items`, each with an `id`, whose rows move by a drag
 * handle or an accessibility action. `onMove(itemId, targetId)` may return a promise.
 */
export function ReorderableList({
  items,
  getItemLabel,
  renderItemContent,
  onPressItem,
  onMove,
  ...listProps
}) {
  const {colors} = useTheme();
  // The order at the drop, shown until onMove settles so that the row does not jump back.
  const [droppedItems, setDroppedItems] = useState(null);
  const visibleItems = droppedItems ?? items;

  async function handleDragEnd({from, to, data}) {
    if (from !== to) {
      setDroppedItems(data);
      await onMove(visibleItems[from].id, visibleItems[to].id);
      setDroppedItems(null);
    }
  }

  function handleMoveAction(item, actionName) {
    const targetIndex = visibleItems.indexOf(item) + INDEX_OFFSETS[actionName];
    if (visibleItems[targetIndex]) {
      onMove(item.id, visibleItems[targetIndex].id);
    }
  }

  function renderItem({item, drag, isActive}) {
    const backgroundColor = isActive ? colors.primaryContainer : colors.surface;
    return (
      <View
        style={[
          styles.row,
          {backgroundColor, borderColor: colors.outlineVariant},
        ]}>
        <TouchableRipple
          role="button"
          accessibilityLabel={getItemLabel(item)}
          accessibilityActions={MOVE_ACTIONS}
          style={styles.fill}
          onAccessibilityAction={event =>
            handleMoveAction(item, event.nativeEvent.actionName)
          }
          onPress={() => onPressItem(item)}>
          {renderItemContent(item)}
        </TouchableRipple>
        <Pressable
          aria-hidden
          testID="drag-handle"
          style={styles.handle}
          onPressIn={drag}>
          <AppIcon name="drag-horizontal-variant" />
        </Pressable>
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={visibleItems}
      keyExtractor={item => item.id}
      renderItem={renderItem}
      // Without a distance, the list's pan gesture takes every touch from the navigator.
      activationDistance={10}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      onDragEnd={handleDragEnd}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth},
  handle: {
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
