import { StyleSheet } from 'react-native';
import type { IconName } from '@/components/layout/Icon';
import { Row } from '@/components/layout/Stacks';
import { ActionButton } from './ActionButton';

export interface Chip {
  label: string;
  'aria-label'?: string;
  icon?: IconName;
  onPress(): unknown;
}

/** One-tap suggestions. */
export function Chips({ chips }: { chips: Chip[] }) {
  return (
    chips.length > 0 && (
      <Row style={styles.chips}>
        {chips.map(chip => (
          <ActionButton key={chip.label} kind="chip" {...chip} />
        ))}
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
});
