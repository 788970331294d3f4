import { Chips } from '@/components/forms/Chips';
import { useSlots } from '@/hooks/useSlots';

export function SlotSuggestions() {
  const { suggestions, add } = useSlots();
  return (
    <Chips
      chips={suggestions.map(name => ({
        label: name,
        'aria-label': `Add ${name}`,
        icon: 'plus',
        onPress: () => add(name),
      }))}
    />
  );
}
