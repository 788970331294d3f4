import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/layout/Heading';
import { Row } from '@/components/layout/Stacks';
import { size, space } from '@/theme';

interface Props {
  title: string;
  start?: ReactNode;
  end?: ReactNode;
  /** Large and at the left, as a wide screen's tabs have it. */
  large?: boolean;
}

export function TitleBar({ title, start, end, large }: Props) {
  return (
    <Row gap="xs" style={[styles.bar, large && styles.large]}>
      {(start || !large) && <View style={styles.side}>{start}</View>}
      <Heading
        level={1}
        variant={large ? 'headline' : 'title'}
        centred={!large}
        fills
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}>
        {title}
      </Heading>
      <View style={styles.side}>{end}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: size.titleBar, paddingHorizontal: space.xs },
  large: {
    minHeight: 64,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  side: { minWidth: size.target },
});
