import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useGoBack } from '@/hooks/useGoBack';

const FILL: CSSProperties = {
  display: 'flex',
  flex: 1,
  flexDirection: 'column',
  minHeight: 0,
  outline: 'none',
};
const TABBABLE =
  ':is(button, input, select, [tabindex="0"]):not(:disabled, [tabindex="-1"])';

/** Tab goes round inside a sheet instead of leaving for the browser's own controls. */
function wrapTab(event: KeyboardEvent, layer: HTMLElement): void {
  const stops = [...layer.querySelectorAll<HTMLElement>(TABBABLE)];
  if (event.shiftKey) stops.reverse();
  if (
    document.activeElement === stops.at(-1) ||
    document.activeElement === layer
  ) {
    event.preventDefault();
    stops[0]?.focus();
  }
}

/** Keeps the keyboard on the top screen, gives focus back, and closes on Escape. */
function ScreenLayer({ children }: { children: ReactElement }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const layerRef = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement | null>(null);

  useEffect(() => {
    const layer = layerRef.current;
    const state = navigation.getState();
    if (!isFocused || !layer || state?.type !== 'stack') return;
    if (!layer.contains(document.activeElement))
      lastFocused.current?.focus({ preventScroll: true });
    if (state.index === 0) return;
    if (!layer.contains(document.activeElement)) layer.focus();

    const onKeyDown = (event: KeyboardEvent) => {
      // A menu or question above the screen handles its own keys.
      if (document.querySelector('[aria-modal]') || event.isComposing) return;
      if (event.key === 'Tab') wrapTab(event, layer);
      if (event.key === 'Escape' && !event.repeat) {
        // On release, or the same key press would dismiss a question that leaving raises.
        document.addEventListener('keyup', goBack, {
          once: true,
        });
      }
    };
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [isFocused, navigation, goBack]);

  return (
    <div
      ref={layerRef}
      style={FILL}
      tabIndex={-1}
      inert={!isFocused}
      onFocus={({ target, currentTarget }) => {
        if (currentTarget.contains(target)) lastFocused.current = target;
      }}>
      {children}
    </div>
  );
}

export const screenLayer = ({ children }: { children: ReactElement }) => (
  <ScreenLayer>{children}</ScreenLayer>
);
