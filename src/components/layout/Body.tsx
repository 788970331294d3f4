import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Column } from './Stacks';

export interface BodyProps {
  children?: ReactNode;
  /** Stays above what scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** The children are a list that scrolls by itself. */
  isList?: boolean;
}

/** What lies under a screen's title: content that scrolls, a notice and the main actions. */
export function Body({
  children,
  pinned,
  footer,
  isList,
  notice,
}: BodyProps & { notice?: ReactNode }) {
  return (
    <>
      {pinned && <Column style={styles.pinned}>{pinned}</Column>}
      {isList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView {...scrolling}>{children}</ScrollView>
      )}
      {notice}
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.md, paddingBottom: space.sm },
  list: { flex: 1 },
  content: { gap: space.ms, padding: space.md, paddingTop: space.xs },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});

export const scrolling = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
} as const;
