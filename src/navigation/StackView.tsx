import { NativeStackView } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';

export interface StackViewProps extends ComponentProps<typeof NativeStackView> {
  /** False while another tab or Sign-in covers the whole stack. */
  shown: boolean;
}

export function StackView({ shown, ...stack }: StackViewProps): ReactNode {
  return <NativeStackView {...stack} />;
}
