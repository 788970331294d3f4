import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '@/theme';

/**
 * The root of the app's window and of each Modal. KeyboardAvoidingView reacts
 * only to keyboard events after it mounts, so it must outlive the screens.
 */
export function WindowRoot({
  isTransparent,
  children,
}: {
  isTransparent?: boolean;
  children: ReactNode;
}) {
  return (
    <GestureHandlerRootView>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, !isTransparent && styles.opaque]}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  opaque: { backgroundColor: colors.page },
});
