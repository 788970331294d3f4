import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScreenNotice } from '@/components/feedback/NoticeBar';
import { IconButton } from '@/components/forms/IconButton';
import { TitleBar } from '@/components/navigation/TitleBar';
import { useGoBack } from '@/hooks/useGoBack';
import { Body, type BodyProps } from './Body';
import { Frame, type FrameProps } from './Frame';

type Props = Omit<FrameProps, 'onClose'> & BodyProps & { action?: ReactNode };

/** A screen stacked above the tabs. */
export function Screen({ title, tall, width, action, ...body }: Props) {
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  return (
    <Frame
      phonePresentation="page"
      title={title}
      onClose={goBack}
      tall={tall}
      width={width}
      isCovered={!isFocused}
      header={
        <TitleBar
          title={title}
          start={<IconButton icon="arrow-left" label="Back" onPress={goBack} />}
          end={action}
        />
      }>
      <Body {...body} notice={<ScreenNotice />} />
    </Frame>
  );
}
