import type { CSSProperties, ReactNode } from 'react';
import { useColors } from '@/theme';
import type { StackViewProps } from './StackView';

/**
 * Hides covered screens from sight and from the keyboard, but keeps them laid out. Under the
 * library's `display: none`, a list measures every row as empty and loses its place.
 */
export function StackView({ state, descriptors, shown }: StackViewProps): ReactNode {
  const background = useColors().page;
  return state.routes.map(({ key }, index) => (
    <div
      key={key}
      style={{
        ...scene,
        background,
        visibility: shown && index === state.index ? 'inherit' : 'hidden',
      }}
    >
      {descriptors[key]?.render()}
    </div>
  ));
}

const scene: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
};
