import {
  createContext,
  useContext,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type CellRendererProps,
} from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import { space } from '@/theme';
import { SCROLL_PROPS } from './Body';
import {
  DraggableRow,
  type NamedItem,
  type RenderDraggableItem,
} from './DraggableRow';

const DraggedIndexContext = createContext<number | null>(null);

/** Draws the dragged row above its neighbours. */
function ListCell({
  index,
  style,
  onLayout,
  children,
}: CellRendererProps<NamedItem>) {
  const isDragged = useContext(DraggedIndexContext) === index;
  return (
    <View onLayout={onLayout} style={[style, isDragged && styles.dragged]}>
      {children}
    </View>
  );
}

/** A dragged row passes each neighbour that it covers by more than half. */
function getDropIndex(
  rowHeights: number[],
  fromIndex: number,
  offsetY: number,
): number {
  const neighbourHeights =
    offsetY > 0
      ? rowHeights.slice(fromIndex + 1)
      : rowHeights.slice(0, fromIndex).reverse();
  let remainingDistance = Math.abs(offsetY);
  let dropIndex = fromIndex;
  for (const height of neighbourHeights) {
    if (remainingDistance <= height / 2) break;
    dropIndex += Math.sign(offsetY);
    remainingDistance -= height;
  }
  return dropIndex;
}

interface Props<Item> {
  items: readonly Item[];
  header?: ReactElement;
  footer: ReactElement;
  emptyState: ReactElement;
  renderItem: RenderDraggableItem<Item>;
  onReorder(items: Item[]): unknown;
}

/** A virtualized, scrolling list whose rows can be reordered. */
export function ReorderList<Item extends NamedItem>({
  items,
  header,
  footer,
  emptyState,
  renderItem,
  onReorder,
}: Props<Item>) {
  const heightsById = useRef(new Map<string, number>());
  const [draggedIndex, setDraggedIndex] = useState<number | null>(null);

  const saveHeight = useStableCallback((itemId: string, height: number) =>
    heightsById.current.set(itemId, height + space.ms),
  );

  const moveItem = useStableCallback((fromIndex: number, toIndex: number) => {
    if (fromIndex === toIndex) return;
    const reordered = [...items];
    reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
    onReorder(reordered);
  });

  const dropItem = useStableCallback((fromIndex: number, offsetY: number) => {
    const rowHeights = items.map(
      item => heightsById.current.get(item.id) ?? Infinity,
    );
    moveItem(fromIndex, getDropIndex(rowHeights, fromIndex, offsetY));
  });

  return (
    <DraggedIndexContext value={draggedIndex}>
      <FlatList
        {...SCROLL_PROPS}
        data={items}
        initialNumToRender={6}
        windowSize={3}
        // On Android, clipping a row blurs its text field.
        removeClippedSubviews={false}
        CellRendererComponent={ListCell}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.section}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.section}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <DraggableRow
            item={item}
            index={index}
            isLast={index === items.length - 1}
            renderItem={renderItem}
            onMeasure={saveHeight}
            onDragStart={setDraggedIndex}
            onDrop={dropItem}
            onMove={moveItem}
          />
        )}
      />
    </DraggedIndexContext>
  );
}

const styles = StyleSheet.create({
  dragged: { zIndex: 1 },
  section: { gap: space.ms },
});
