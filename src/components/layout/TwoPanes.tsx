import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { SCROLL_PROPS } from './Body';

/** A wide screen's two columns. They scroll apart, so that the totals stay in sight. */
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
      <ScrollView {...SCROLL_PROPS} style={styles.main}>
        {children}
      </ScrollView>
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
