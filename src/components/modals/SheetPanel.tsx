import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { IconButton } from '@/components/forms/IconButton';
import { Body, type BodyProps } from '@/components/layout/Body';
import { Frame, type FrameProps } from '@/components/layout/Frame';
import { Heading } from '@/components/layout/Heading';
import { Row } from '@/components/layout/Stacks';
import { space } from '@/theme';

export interface SheetProps extends FrameProps, BodyProps {
  /** Drawn in place of the title. */
  heading?: ReactNode;
  /** A word in place of the closing cross. */
  closeLabel?: string;
}

export function SheetPanel({
  title,
  onClose,
  tall,
  width,
  isInModal,
  heading,
  closeLabel,
  ...body
}: SheetProps & { notice?: ReactNode }) {
  return (
    <Frame
      onPhone="sheet"
      title={title}
      onClose={onClose}
      tall={tall}
      width={width}
      isInModal={isInModal}>
      <Row gap="md" spread style={styles.head}>
        <View style={styles.title}>
          {heading ?? (
            <Heading level={1} numberOfLines={3}>
              {title}
            </Heading>
          )}
        </View>
        {closeLabel ? (
          <ActionButton kind="link" label={closeLabel} onPress={onClose} />
        ) : (
          <IconButton
            icon="x"
            label="Close"
            tone="quiet"
            onPress={onClose}
            style={styles.cross}
          />
        )}
      </Row>
      <Body {...body} />
    </Frame>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.md, paddingVertical: space.xs },
  title: { flexShrink: 1 },
  cross: { marginRight: -space.sm },
});
