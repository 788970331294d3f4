import { useIsFocused } from '@react-navigation/native';
import { useAtom } from 'jotai';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/forms/IconButton';
import { Touchable } from '@/components/forms/Touchable';
import { Row } from '@/components/layout/Stacks';
import { Text } from '@/components/layout/Text';
import { noticeAtom } from '@/store/atoms/prompts';
import { colors, radius, size, space } from '@/theme';

const SHOWN_MS = 8_000;

/** What just happened, with its Undo. It takes room of its own, so it covers nothing. */
export function NoticeBar() {
  const [notice, setNotice] = useAtom(noticeAtom);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    // A failure stays until it has been seen.
    if (notice.isError) return;
    const timer = setTimeout(() => setNotice(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, setNotice]);

  return (
    <View role="status">
      {notice && (
        <Row gap="none" style={[styles.bar, notice.isError && styles.error]}>
          <Text variant="small" tone="page" fills style={styles.message}>
            {notice.message}
          </Text>
          {notice.actions?.map(({ label, run }) => (
            <Touchable
              key={label}
              style={styles.action}
              onPress={() => {
                setNotice(null);
                run();
              }}>
              <Text variant="smallStrong" tone="inverseAction">
                {label}
              </Text>
            </Touchable>
          ))}
          <IconButton
            icon="x"
            label="Dismiss"
            tone="page"
            onPress={() => setNotice(null)}
          />
        </Row>
      )}
    </View>
  );
}

/** Only the screen on top shows the notice. */
export function ScreenNotice() {
  return useIsFocused() && <NoticeBar />;
}

const styles = StyleSheet.create({
  bar: {
    maxWidth: 560,
    marginHorizontal: space.md,
    marginVertical: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.error },
  message: { paddingVertical: space.sm },
  action: {
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
});
