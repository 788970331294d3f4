import { useIsFocused } from '@react-navigation/native';
import { ScreenNotice } from '@/components/feedback/NoticeBar';
import { useGoBack } from '@/hooks/useGoBack';
import { SheetPanel, type SheetProps } from './SheetPanel';

/** A sheet that is a navigation route. */
export function SheetScreen(props: Omit<SheetProps, 'onClose'>) {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  return (
    <SheetPanel
      {...props}
      isCovered={!isFocused}
      onClose={goBack}
      notice={<ScreenNotice />}
    />
  );
}
