import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { IconButton } from '@/components/forms/IconButton';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { useDragGuard } from '@/hooks/useDragGuard';

export interface NamedItem {
  id: string;
  name: string;
}

/** `dragHandle` drags the row, and opens a menu with the same moves when pressed. */
export type RenderDraggableItem<Item> = (
  item: Item,
  dragHandle: ReactNode,
) => ReactNode;

interface Props<Item> {
  item: Item;
  index: number;
  isLast: boolean;
  renderItem: RenderDraggableItem<Item>;
  onMeasure(itemId: string, height: number): void;
  onDragStart(index: number): void;
  onDrop(index: number, offsetY: number): void;
  onMove(fromIndex: number, toIndex: number): unknown;
}

function DraggableRowView<Item extends NamedItem>({
  item,
  index,
  isLast,
  renderItem,
  onMeasure,
  onDragStart,
  onDrop,
  onMove,
}: Props<Item>) {
  const isFirst = index === 0;
  const [isMenuOpen, setMenuOpen] = useState(false);
  const dragGuard = useDragGuard();
  const offsetY = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: offsetY.value === 0 ? 1 : 0.9,
    transform: [{ translateY: offsetY.value }],
  }));
  const panGesture = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-4, 4],
    onActivate: () => {
      dragGuard.start();
      onDragStart(index);
    },
    onUpdate: event => offsetY.set(event.translationY),
    onDeactivate: event => {
      offsetY.set(0);
      dragGuard.end();
      if (!event.canceled) onDrop(index, event.translationY);
    },
  });

  return (
    <Animated.View
      style={animatedStyle}
      onLayout={event => onMeasure(item.id, event.nativeEvent.layout.height)}>
      {renderItem(
        item,
        <GestureDetector gesture={panGesture}>
          <View collapsable={false} style={styles.handle}>
            <IconButton
              icon="menu"
              tone="quiet"
              label={`Reorder ${item.name}`}
              onPress={dragGuard.unlessDragged(() => setMenuOpen(true))}
            />
          </View>
        </GestureDetector>,
      )}
      {isMenuOpen && (
        <MenuSheet
          title={item.name}
          onClose={() => setMenuOpen(false)}
          items={[
            !isFirst && {
              icon: 'arrow-up',
              title: 'Move up',
              onPress: () => onMove(index, index - 1),
            },
            !isLast && {
              icon: 'arrow-down',
              title: 'Move down',
              onPress: () => onMove(index, index + 1),
            },
            isFirst &&
              isLast && {
                icon: 'info',
                title: 'Add another to change the order',
              },
          ]}
        />
      )}
    </Animated.View>
  );
}

// memo() drops the type parameter.
export const DraggableRow = memo(DraggableRowView) as typeof DraggableRowView;

const styles = StyleSheet.create({ handle: { justifyContent: 'center' } });
