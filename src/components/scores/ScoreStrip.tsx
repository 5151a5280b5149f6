import type { ReactNode } from 'react';

export function ScoreStrip(): ReactNode {
  return null;
}
