import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';

export function CityButton({ city, onPress }: { city: string; onPress: () => void }): ReactNode {
  const widthClass = useIsNarrowScreen() ? 'max-w-44' : 'max-w-52';
  return (
    <Touchable
      aria-label={`City: ${city}`}
      className={`min-h-12 flex-row items-center gap-2 rounded-xl border border-border bg-surface px-3 ${widthClass}`}
      onPress={onPress}
    >
      <Icon icon={MapPin} size={16} color="primary" />
      <Text
        variant="small"
        weight="medium"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="shrink"
      >
        {city}
      </Text>
      <Icon icon={ChevronDown} size={16} color="muted" />
    </Touchable>
  );
}
