import type { ReactNode } from 'react';

export function PermissionNote(): ReactNode {
  return null;
}
