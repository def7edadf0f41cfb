import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconText } from '../IconText';

export function WarningBanner({ icon, text }: { icon: LucideIcon; text: string }): ReactNode {
  return (
    <View aria-live="polite" className="items-center bg-amber-fill px-4 py-2">
      <IconText icon={icon} variant="smallLabel" color="amber-text">
        {text}
      </IconText>
    </View>
  );
}
