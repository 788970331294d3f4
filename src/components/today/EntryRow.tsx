import { isEqual } from 'es-toolkit';
import { memo, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Entry } from '@domain/records';
import { Touchable } from '@/components/forms/Touchable';
import { Icon } from '@/components/layout/Icon';
import { Text } from '@/components/layout/Text';
import { PortionLine } from '@/components/macros/PortionLine';
import { useDragGuard } from '@/hooks/useDragGuard';
import { useEntries } from '@/hooks/useEntries';
import { useAppNavigation } from '@/navigation/routes';
import { colors, space } from '@/theme';

function SwipeActions({ entry, onEdit }: { entry: Entry; onEdit(): void }) {
  const { remove } = useEntries();
  return (
    <>
      <Touchable onPress={onEdit} style={[styles.action, styles.edit]}>
        <Icon name="edit-2" size={18} />
        <Text variant="captionStrong">Edit</Text>
      </Touchable>
      <Touchable
        onPress={() => remove(entry)}
        style={[styles.action, styles.remove]}>
        <Icon name="trash-2" size={18} tone="page" />
        <Text variant="captionStrong" tone="page">
          Delete
        </Text>
      </Touchable>
    </>
  );
}

/** A swipe offers Edit and Delete. A press opens the editor, which has both. */
function SwipeableEntry({ entry }: { entry: Entry }) {
  const navigation = useAppNavigation();
  const drag = useDragGuard();
  // Hidden buttons would still take keyboard focus, so they exist only while revealed.
  const [swipedEntryId, setSwipedEntryId] = useState<string | null>(null);
  const swipeable = useRef<SwipeableMethods>(null);

  useLayoutEffect(() => {
    // The open row has been reused for another entry.
    if (swipedEntryId === null || swipedEntryId === entry.id) return;
    swipeable.current?.reset();
    setSwipedEntryId(null);
  }, [swipedEntryId, entry.id]);

  const openEditor = () =>
    navigation.navigate('EntryEditor', { day: entry.date, entryId: entry.id });

  const renderActions = () => (
    <View style={styles.actions}>
      {swipedEntryId === entry.id && (
        <SwipeActions
          entry={entry}
          onEdit={() => {
            swipeable.current?.close();
            openEditor();
          }}
        />
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={space.xl}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => {
        drag.start();
        setSwipedEntryId(entry.id);
      }}
      onSwipeableCloseStartDrag={drag.start}
      onSwipeableWillOpen={drag.end}
      onSwipeableWillClose={drag.end}
      onSwipeableClose={() => setSwipedEntryId(null)}
      containerStyle={styles.container}
      childrenContainerStyle={styles.front}>
      <Touchable
        accessibilityHint="Edits or deletes this entry"
        onPress={drag.unlessDragged(openEditor)}
        style={styles.row}>
        <PortionLine food={entry.food} serving={entry} unit={entry.unit} />
      </Touchable>
    </Swipeable>
  );
}

export const EntryRow = memo(SwipeableEntry, isEqual);

const styles = StyleSheet.create({
  container: { borderTopWidth: 1, borderTopColor: colors.line },
  front: { backgroundColor: colors.page },
  row: {
    flexDirection: 'row',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  actions: { flexDirection: 'row', width: 152 },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  edit: { backgroundColor: colors.well },
  remove: { backgroundColor: colors.error },
});
