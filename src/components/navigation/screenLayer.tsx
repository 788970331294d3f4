import type { ReactElement } from 'react';

/** A phone keeps focus and Back in order by itself. Browsers get screenLayer.web.tsx. */
export const screenLayer = ({ children }: { children: ReactElement }) =>
  children;
