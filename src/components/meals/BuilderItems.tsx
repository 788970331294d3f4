import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { DraftRow } from '@domain/meals/draft';
import { Blank } from '@/components/feedback/Blank';
import { ActionButton } from '@/components/forms/ActionButton';
import type { NamedItem } from '@/components/layout/DraggableRow';
import { ReorderList } from '@/components/layout/ReorderList';
import { useDraftEditor, useDraftNames } from '@/hooks/useMealDraft';
import { useAppNavigation } from '@/navigation/routes';
import { BuilderItem } from './BuilderItem';

interface Props {
  mealId: string;
  rowsBeforeFit: DraftRow[] | undefined;
  header?: ReactElement;
}

/** Each card subscribes to its own row, so a key press re-renders one card. */
export function BuilderItems({ mealId, rowsBeforeFit, header }: Props) {
  const navigation = useAppNavigation();
  const items = useDraftNames(mealId);
  const editor = useDraftEditor(mealId);

  const renderItem = useCallback(
    ({ id }: NamedItem, dragHandle: ReactNode) => (
      <BuilderItem
        mealId={mealId}
        itemId={id}
        handle={dragHandle}
        amountBeforeFit={
          rowsBeforeFit?.find(row => row.item.id === id)?.helping?.serving
            .amount
        }
      />
    ),
    [mealId, rowsBeforeFit],
  );

  return (
    <ReorderList
      items={items}
      renderItem={renderItem}
      onReorder={editor.reorder}
      header={header}
      emptyState={
        <Blank
          title="No foods yet"
          message="Add a food and say how much protein, carb or fat you want from it."
        />
      }
      footer={
        <ActionButton
          kind={items.length === 0 ? 'outline' : 'plain'}
          icon="plus"
          label="Add food"
          onPress={() => navigation.navigate('FoodSearch', { mealId })}
        />
      }
    />
  );
}
