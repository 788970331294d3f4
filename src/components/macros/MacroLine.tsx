import { Fragment, type ReactNode } from 'react';
import { MACRO_LABELS, MACROS, type Macro, type Macros } from '@domain/macros';
import { formatNumber } from '@domain/numbers';
import { Text } from '@/components/layout/Text';

export const initialOf = (macro: Macro) => MACRO_LABELS[macro].charAt(0);

/** A dash is "not counted". */
export const gramsText = (grams: number | null) =>
  grams === null ? '–' : formatNumber(grams);

interface Props {
  macros: Macros;
  before?: ReactNode;
  after?: string;
}

/** "100 g · P 22.1  C 0  F 12.4 · USDA" */
export function MacroLine({ macros, before, after }: Props) {
  return (
    <Text variant="small" tone="quiet">
      {before}
      {before ? ' · ' : ''}
      {MACROS.map((macro, index) => (
        <Fragment key={macro}>
          {index > 0 && '   '}
          <Text variant="smallStrong" tone={macro}>
            {initialOf(macro)}
          </Text>
          {`\u00a0${gramsText(macros[macro])}`}
        </Fragment>
      ))}
      {after ? ` · ${after}` : ''}
    </Text>
  );
}
