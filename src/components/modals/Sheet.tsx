import { Modal } from 'react-native';
import { useFocusReturn } from '@/hooks/useFocusReturn';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A short sheet that belongs to the screen beneath it. It is open while it is rendered. */
export function Sheet(props: SheetProps) {
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <SheetPanel width={420} isInModal {...props} />
    </Modal>
  );
}
