import type { ReactNode } from 'react';
import { type Identity, IdentityImage } from './IdentityImage';

export function Avatar({ size = 40, ...identity }: Identity & { size?: number }): ReactNode {
  return <IdentityImage {...identity} size={size} borderRadius={size / 2} />;
}
