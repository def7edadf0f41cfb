import type { ColorToken } from '../../../theme/colors';

export function getBalanceColor(balanceMinor: number): ColorToken {
  if (balanceMinor === 0) return 'foreground';
  return balanceMinor > 0 ? 'primary' : 'danger-text';
}
