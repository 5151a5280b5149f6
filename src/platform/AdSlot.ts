import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** The height that the list has reserved, in points. */
  height: number;
}

/** Draws one banner. The app adds the frame, the label and the way to report it. */
export type AdSlot = ComponentType<AdSlotProps>;
