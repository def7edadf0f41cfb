import type { Waypoint } from '@ghatline/domain/maps/routeSchemas';
import { getWaypointKind } from '@ghatline/domain/maps/waypointSymbols';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { WaypointSymbol } from '../../maps/components/WaypointSymbol';
import { formatWaypointKind } from '../core/rideLabels';

interface WaypointRowProps {
  waypoint: Waypoint | null;
  index: number;
  waypointCount: number;
  error: string | undefined;
  onPress: () => void;
  onRemove: () => void;
}

export function WaypointRow({
  waypoint,
  index,
  waypointCount,
  error,
  onPress,
  onRemove,
}: WaypointRowProps): ReactNode {
  const kind = getWaypointKind(index, waypointCount);
  const kindLabel = formatWaypointKind(kind, index);
  const placeholder = `Choose the ${kind}`;

  return (
    <View className="flex-row gap-3 px-4">
      <View className="w-6 items-center">
        {kind !== 'start' && <View className="absolute top-0 h-6 w-0.5 bg-input-border" />}
        {kind !== 'end' && <View className="absolute bottom-0 top-6 w-0.5 bg-input-border" />}
        <View className="mt-3">
          <WaypointSymbol kind={kind} />
        </View>
      </View>
      <View className="flex-1 border-b border-border">
        <View className="flex-row items-center">
          <Touchable
            aria-label={waypoint ? `${kindLabel}: ${waypoint.label}` : placeholder}
            onPress={onPress}
            className="min-h-12 flex-1 flex-row items-center gap-2 py-1"
          >
            {/* `kindLabel` wraps under a long name instead of breaking the name's words. */}
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
              <Text
                weight={waypoint ? 'medium' : 'regular'}
                color={waypoint ? 'foreground' : 'muted'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
                className="shrink"
              >
                {waypoint?.label ?? placeholder}
              </Text>
              {waypoint && (
                <Text variant="small" color="muted" maxFontSizeMultiplier={1.2}>
                  {kindLabel}
                </Text>
              )}
            </View>
            {kind !== 'stop' && (
              <View className="pl-1.5">
                <Icon icon={ChevronRight} color="muted" />
              </View>
            )}
          </Touchable>
          {kind === 'stop' && (
            <IconButton
              icon={X}
              label={`Remove stop ${index}`}
              color="muted"
              onPress={onRemove}
              className="-mr-3.5"
            />
          )}
        </View>
        {error !== undefined && (
          <View className="pb-2">
            <FieldMessage error={error} />
          </View>
        )}
      </View>
    </View>
  );
}
