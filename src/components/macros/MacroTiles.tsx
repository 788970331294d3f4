import { StyleSheet, View } from 'react-native';
import { MACRO_LABELS, MACROS, type Macros } from '@domain/macros';
import { Columns } from '@/components/layout/Columns';
import { Text } from '@/components/layout/Text';
import { colors, radius, space } from '@/theme';
import { inGrams } from './MacroBars';

export function MacroTiles({ macros }: { macros: Macros }) {
  return (
    <Columns least={80}>
      {MACROS.map(macro => {
        const grams = macros[macro];
        return (
          <View
            key={macro}
            accessible
            role="img"
            aria-label={`${MACRO_LABELS[macro]} in this serving: ${grams === null ? 'not counted' : inGrams(grams)}`}
            style={[styles.tile, { backgroundColor: colors[`${macro}Tint`] }]}>
            <Text variant="title" centred>
              {grams === null ? '–' : inGrams(grams)}
            </Text>
            <Text variant="small" tone={macro} centred>
              {MACRO_LABELS[macro]}
            </Text>
          </View>
        );
      })}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
});
