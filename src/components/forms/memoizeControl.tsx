import { isEqual } from 'es-toolkit';
import { memo, type FunctionComponent } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';

/**
 * Skips a render of `Control` when its props are deeply equal apart from the
 * `handlerName` callback, so callers can pass an inline function. `Control`
 * must take no React elements as props.
 */
export function memoizeControl<Props extends object>(
  Control: FunctionComponent<Props>,
  handlerName: keyof Props,
) {
  const MemoizedControl = memo(Control, isEqual);
  return function ControlWithStableHandler(props: Props) {
    const handler = useStableCallback(
      props[handlerName] as (...args: unknown[]) => unknown,
    );
    return <MemoizedControl {...props} {...{ [handlerName]: handler }} />;
  };
}
