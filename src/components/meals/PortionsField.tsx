import { formatNumber, numberIn } from '@domain/numbers';
import { Problem } from '@/components/feedback/Problem';
import { DECIMAL_KEYS } from '@/components/forms/keypads';
import { Segments } from '@/components/forms/Segments';
import { TextField } from '@/components/forms/TextField';
import { Column, Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { useLayout } from '@/hooks/useLayout';

interface Props {
  usual: string[];
  value: string;
  problem: string | null;
  onChange(typed: string): void;
  onSubmit?(): unknown;
}

export function PortionsField({
  usual,
  value,
  problem,
  onChange,
  onSubmit,
}: Props) {
  const { fontScale } = useLayout();
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label">
        Portions
      </Text>
      <Row>
        <Column fills>
          <Segments
            label="Usual portions"
            value={numberIn(value)}
            options={usual.map(label => ({
              label,
              value: numberIn(label) ?? 1,
            }))}
            onChange={chosen => onChange(formatNumber(chosen))}
          />
        </Column>
        <TextField
          label="Portions"
          labelHidden
          suffix="×"
          selectTextOnFocus
          value={value}
          isWrong={problem !== null}
          onChangeText={onChange}
          onSubmit={onSubmit}
          boxStyle={{ width: 56 + 32 * fontScale }}
          {...DECIMAL_KEYS}
        />
      </Row>
      <Problem message={problem} />
    </Column>
  );
}
