import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/theme';

export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { brand, surface } = useColors();
  return (
    <RefreshControl
      {...props}
      tintColor={brand}
      colors={[brand]}
      progressBackgroundColor={surface}
    />
  );
}
