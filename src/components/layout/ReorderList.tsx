import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { IconButton } from '@/components/forms/IconButton';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { useDragGuard } from '@/hooks/useDragGuard';
import { space } from '@/theme';
import { Column } from './Stacks';

interface RowProps {
  name: string;
  isFirst: boolean;
  isLast: boolean;
  onHeight(height: number): void;
  onDrop(distance: number): void;
  onStep(by: number): unknown;
  children(handle: ReactNode): ReactNode;
}

function DraggableRow({
  name,
  isFirst,
  isLast,
  onHeight,
  onDrop,
  onStep,
  children,
}: RowProps) {
  const [hasMenu, setHasMenu] = useState(false);
  const drag = useDragGuard();
  const offset = useSharedValue(0);
  const lifted = useAnimatedStyle(() => ({
    zIndex: offset.value === 0 ? 0 : 1,
    opacity: offset.value === 0 ? 1 : 0.9,
    transform: [{ translateY: offset.value }],
  }));
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-4, 4],
    onActivate: drag.start,
    onUpdate: event => offset.set(event.translationY),
    onDeactivate: event => {
      offset.set(0);
      drag.end();
      if (!event.canceled) onDrop(event.translationY);
    },
  });

  return (
    <Animated.View
      style={lifted}
      onLayout={event => onHeight(event.nativeEvent.layout.height)}>
      {children(
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.handle}>
            <IconButton
              icon="menu"
              tone="quiet"
              label={`Reorder ${name}`}
              onPress={drag.unlessDragged(() => setHasMenu(true))}
            />
          </View>
        </GestureDetector>,
      )}
      {hasMenu && (
        <MenuSheet
          title={name}
          onClose={() => setHasMenu(false)}
          items={[
            !isFirst && {
              icon: 'arrow-up',
              title: 'Move up',
              onPress: () => onStep(-1),
            },
            !isLast && {
              icon: 'arrow-down',
              title: 'Move down',
              onPress: () => onStep(1),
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

interface Props<T> {
  items: readonly T[];
  onReorder(items: T[]): unknown;
  /** The handle drags the row, and when pressed offers the same as buttons. */
  renderItem(item: T, handle: ReactNode): ReactNode;
}

export function ReorderList<T extends { id: string; name: string }>({
  items,
  onReorder,
  renderItem,
}: Props<T>) {
  const heights = useRef(new Map<string, number>());

  function move(from: number, to: number) {
    const moved = [...items];
    moved.splice(to, 0, ...moved.splice(from, 1));
    return from === to || onReorder(moved);
  }

  /** A row passes each neighbour that it covers more than half of. */
  function placeAfterDrag(from: number, distance: number): number {
    const direction = Math.sign(distance);
    let left = Math.abs(distance);
    let to = from;
    for (
      let next = items[to + direction];
      next && left > 0;
      next = items[to + direction]
    ) {
      const height = (heights.current.get(next.id) ?? 0) + space.ms;
      if (left > height / 2) to += direction;
      left -= height;
    }
    return to;
  }

  return (
    <Column gap="ms">
      {items.map((item, index) => {
        const { id, name } = item;
        return (
          <DraggableRow
            key={id}
            name={name}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            onHeight={height => heights.current.set(id, height)}
            onDrop={distance => move(index, placeAfterDrag(index, distance))}
            onStep={by => move(index, index + by)}>
            {handle => renderItem(item, handle)}
          </DraggableRow>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  handle: { justifyContent: 'center' },
});
