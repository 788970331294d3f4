import { memo } from 'react';
import type { DraftRow } from '@domain/meals/draft';
import { ReorderList } from '@/components/layout/ReorderList';
import { useDraftEditor, useDraftNames } from '@/hooks/useMealDraft';
import { BuilderItem } from './BuilderItem';

/** Each food reads its own row, so a key press redraws one card however many there are. */
export const BuilderItems = memo(function Items({
  mealId,
  beforeFit,
}: {
  mealId: string;
  beforeFit: DraftRow[] | undefined;
}) {
  return (
    <ReorderList
      items={useDraftNames(mealId)}
      onReorder={useDraftEditor(mealId).reorder}
      renderItem={({ id }, handle) => (
        <BuilderItem
          mealId={mealId}
          itemId={id}
          handle={handle}
          was={
            beforeFit?.find(row => row.item.id === id)?.helping?.serving.amount
          }
        />
      )}
    />
  );
});
