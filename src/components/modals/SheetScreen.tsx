import { ScreenNotice } from '@/components/feedback/NoticeBar';
import { useGoBack } from '@/hooks/useGoBack';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A sheet with an address of its own. */
export function SheetScreen(props: Omit<SheetProps, 'onClose'>) {
  return (
    <SheetPanel {...props} onClose={useGoBack()} notice={<ScreenNotice />} />
  );
}
