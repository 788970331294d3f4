import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ScreenNotice } from '@/components/feedback/NoticeBar';
import { useLayout } from '@/hooks/useLayout';
import { colors, space } from '@/theme';
import { Body, type BodyProps } from './Body';

export function TabPage({
  header,
  ...body
}: BodyProps & { header: ReactNode }) {
  const { isWide } = useLayout();
  return (
    <SafeAreaView
      edges={['top', 'right', isWide ? 'bottom' : 'left']}
      style={styles.page}>
      <View role="main" style={[styles.page, isWide && styles.wide]}>
        {header}
        <Body {...body} notice={<ScreenNotice />} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  wide: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1_240,
    paddingHorizontal: space.sm,
    paddingTop: space.md,
  },
});
