import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstRenderProps {
  children: ReactNode;
}

/** Mounts `children` in a background render, so that they do not delay the content around them. */
export function AfterFirstRender({ children }: AfterFirstRenderProps): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
