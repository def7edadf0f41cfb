import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ColorToken } from '../../../theme/colors';
import type { RiderStatus } from '../core/groupTexts';

export const STATUS_STYLES: Record<RiderStatus['kind'], { color: ColorToken; icon?: LucideIcon }> =
  {
    live: { color: 'muted' },
    stale: { color: 'amber-text', icon: Clock },
    offline: { color: 'muted', icon: WifiOff },
    alert: { color: 'amber-text', icon: TriangleAlert },
  };
