import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { colors, radius, space } from '@/theme';

export interface FrameProps {
  title: string;
  onClose(): void;
  /** Keeps one height while its content changes. */
  tall?: boolean;
  /** The dialog's width on a wide screen. */
  width?: number;
  /** A Modal around it is announced as the dialog already. */
  isInModal?: boolean;
}

/** A full page or a bottom sheet on a phone, and a dialog on anything wider. */
export function Frame({
  onPhone,
  title,
  onClose,
  tall,
  width = 520,
  isInModal,
  children,
}: FrameProps & { onPhone: 'page' | 'sheet'; children: ReactNode }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const shape = useLayout().isWide ? 'dialog' : onPhone;
  const clear = {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const isOverlaid = shape !== 'page';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={isOverlaid ? styles.scrim : styles.page}>
      <View
        style={[
          styles.stage,
          { marginTop: top },
          shape === 'sheet' && styles.sheetStage,
          shape === 'dialog' && styles.dialogStage,
        ]}>
        {isOverlaid && (
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={onClose}
          />
        )}
        <View
          {...(!isInModal && {
            role: isOverlaid ? 'dialog' : 'main',
            'aria-label': title,
          })}
          accessibilityViewIsModal={isOverlaid}
          style={[
            shape === 'dialog'
              ? [styles.panel, styles.dialog, { maxWidth: width }]
              : clear,
            shape === 'sheet' && styles.panel,
            (tall || !isOverlaid) && styles.stage,
          ]}>
          {shape === 'sheet' && <View style={styles.handle} />}
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1 },
  sheetStage: { justifyContent: 'flex-end', paddingTop: space.xl },
  dialogStage: {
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
