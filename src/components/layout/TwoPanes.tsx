import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { SCROLL_PROPS } from './Body';

/** A wide screen's two columns. `children` must scroll by themselves; `side` scrolls separately. */
export function TwoPanes({
  side,
  sideWidth,
  children,
}: {
  side: ReactNode;
  sideWidth: number;
  children: ReactNode;
}) {
  return (
    <View style={styles.panes}>
      <View style={styles.main}>{children}</View>
      <ScrollView
        {...SCROLL_PROPS}
        style={[styles.side, { width: sideWidth + 2 * space.md }]}>
        {side}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  side: { flexGrow: 0, marginLeft: -space.ms },
});
