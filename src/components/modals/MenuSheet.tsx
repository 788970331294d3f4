import { compact } from 'es-toolkit';
import { useState } from 'react';
import { IconButton } from '@/components/forms/IconButton';
import { Card } from '@/components/layout/Card';
import { MenuRow, type MenuRowProps } from '@/components/layout/MenuRow';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  items: (MenuRowProps | false)[];
}

export function MenuSheet({
  title,
  items,
  onClose,
}: Props & { onClose(): void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card flush>
        {compact(items).map(({ onPress, ...item }) => (
          <MenuRow
            key={item.title}
            {...item}
            onPress={
              onPress &&
              (() => {
                onClose();
                return onPress();
              })
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function MenuButton(props: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="more-horizontal"
        tone="quiet"
        label={`More for ${props.title}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <MenuSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
