import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDoubleClickGuard } from '@/hooks/useDoubleClickGuard';
import { useKeyboardVisible } from '@/hooks/useKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';
import { colors, radius, size, space } from '@/theme';
import { useDismissGesture } from './useDismissGesture';

export interface FrameProps {
  title: string;
  onClose(): void;
  /** Keeps a fixed height while the content changes. */
  tall?: boolean;
  /** The dialog's maximum width on a wide screen. */
  width?: number;
  /** The enclosing Modal already has the dialog role. */
  isInModal?: boolean;
  /** Another screen is stacked above this one. */
  isCovered?: boolean;
}

interface Props extends FrameProps {
  phonePresentation: 'page' | 'sheet';
  header: ReactNode;
  children: ReactNode;
}

/** A full page or a bottom sheet on a phone, and a dialog on a wide screen. */
export function Frame({
  phonePresentation,
  title,
  onClose,
  tall,
  width = 520,
  isInModal,
  isCovered,
  header,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardVisible();
  const { isWide: isDialog, isShort } = useLayout();
  const isSheet = !isDialog && phonePresentation === 'sheet';
  const isOverlay = isDialog || isSheet;
  const handleScrimPress = useDoubleClickGuard(onClose);
  const dismissal = useDismissGesture(isSheet, onClose);
  const safeAreaPadding = {
    paddingBottom: isKeyboardVisible ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View
      style={[
        isOverlay ? styles.scrim : styles.page,
        isDialog && isCovered && styles.hidden,
      ]}>
      <View
        style={[
          styles.fill,
          { marginTop: insets.top },
          isSheet && styles.sheetContainer,
          isSheet && !isKeyboardVisible && !isShort && styles.belowTitleBar,
          isDialog && styles.dialogContainer,
        ]}>
        {isOverlay && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={handleScrimPress}
          />
        )}
        <Animated.View
          {...(!isInModal && {
            role: isOverlay ? 'dialog' : 'main',
            'aria-label': title,
          })}
          accessibilityViewIsModal={isOverlay}
          style={[
            isDialog
              ? [styles.panel, styles.dialog, { maxWidth: width }]
              : safeAreaPadding,
            isSheet && styles.panel,
            (tall || !isOverlay) && styles.fill,
            dismissal.animatedStyle,
          ]}>
          <GestureDetector gesture={dismissal.gesture}>
            <View collapsable={false}>
              {isSheet && <View style={styles.handle} />}
              {header}
            </View>
          </GestureDetector>
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  hidden: { opacity: 0 },
  fill: { flex: 1 },
  sheetContainer: { justifyContent: 'flex-end' },
  belowTitleBar: { paddingTop: size.titleBar },
  dialogContainer: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.page,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: {
    width: '100%',
    maxHeight: 860,
    padding: space.sm,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.fieldLine,
  },
});
