import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { colors, space } from '@/theme';
import { Column } from './Stacks';

export interface BodyProps {
  children?: ReactNode;
  /** Fixed above the scrolling content. */
  pinned?: ReactNode;
  /** Can remount when the keyboard opens, so it must hold no text field. */
  footer?: ReactNode;
  /** `children` scroll by themselves. */
  isList?: boolean;
}

/** The area below a screen's title: scrolling content, the notice and the main actions. */
export function Body({
  children,
  pinned,
  footer,
  isList,
  notice,
}: BodyProps & { notice?: ReactNode }) {
  const { isShort } = useLayout();
  const isKeyboardVisible = useKeyboardVisible();
  // In landscape, a fixed footer and the keyboard would leave no room for a field.
  const isFooterInline = isShort && isKeyboardVisible && !isList;
  return (
    <>
      {pinned && <Column style={styles.pinned}>{pinned}</Column>}
      {isList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollView {...SCROLL_PROPS}>
          {children}
          {isFooterInline && footer}
        </ScrollView>
      )}
      {notice}
      {footer && !isFooterInline && (
        <Column style={styles.footer}>{footer}</Column>
      )}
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

export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  // iOS number pads have no return key. react-native-web would blur on any scroll.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  contentContainerStyle: styles.content,
} as const;
