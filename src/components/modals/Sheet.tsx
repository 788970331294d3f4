import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { WindowRoot } from '@/components/layout/WindowRoot';
import { useFocusReturn } from '@/hooks/useFocusReturn';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** UIKit refuses to present a Modal while another one's dismissal is pending. */
const IOS_PRESENT_DELAY_MS = 50;

/** A short sheet owned by the screen beneath it. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
  const [isVisible, setVisible] = useState(Platform.OS !== 'ios');
  useFocusReturn();

  useLayoutEffect(() => {
    // A keyboard that is already open would cover the sheet.
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), IOS_PRESENT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={props.title}
      onRequestClose={props.onClose}>
      <WindowRoot isTransparent>
        <SheetPanel width={420} isInModal {...props} />
      </WindowRoot>
    </Modal>
  );
}
