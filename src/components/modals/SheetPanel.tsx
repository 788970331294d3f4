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
  /** Rendered instead of `title`. */
  heading?: ReactNode;
  /** A text button instead of the close icon. */
  closeLabel?: string;
}

export function SheetPanel({
  heading,
  closeLabel,
  children,
  pinned,
  footer,
  isList,
  notice,
  ...frameProps
}: SheetProps & { notice?: ReactNode }) {
  const { title, onClose } = frameProps;
  const header = (
    <Row gap="md" spread style={styles.header}>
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
          style={styles.closeButton}
        />
      )}
    </Row>
  );
  return (
    <Frame {...frameProps} phonePresentation="sheet" header={header}>
      <Body pinned={pinned} footer={footer} isList={isList} notice={notice}>
        {children}
      </Body>
    </Frame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingVertical: space.xs },
  title: { flexShrink: 1 },
  closeButton: { marginRight: -space.sm },
});
