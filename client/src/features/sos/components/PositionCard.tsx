import { getElapsedMs } from '@ghatline/domain/common/time';
import { formatFixAge, getFixZoom, type SosFix } from '@ghatline/domain/sos/fix';
import { getFreshness } from '@ghatline/domain/tracking/freshness';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { useIsOnline } from '../../../components/feedback/useIsOnline';
import { ListRow } from '../../../components/ListRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Pill } from '../../../components/Pill';
import { useServerTime } from '../../../hooks/useServerTime';
import { MapMarker } from '../../maps/components/MapMarker';
import { MapView } from '../../maps/components/MapView';
import { useHasStreets } from '../../maps/hooks/useHasStreets';

/** A long place name must fit beside the pill without breaking inside a word. */
const MAX_FONT_SCALE = 1.4;
const DOT_BOXES = [{ x: 0, y: 0, width: 28, height: 28 }];

const MARKER = (
  <View className="h-24 w-24 items-center justify-center">
    <View className="absolute h-24 w-24 rounded-full bg-danger opacity-20" />
    <View className="absolute h-14 w-14 rounded-full bg-danger opacity-25" />
    <View className="h-6 w-6 rounded-full border-[3px] border-white bg-danger" />
  </View>
);

interface PositionCardProps {
  fix: SosFix;
  title: string;
  subtitle: string;
  /** Lets the map take the screen's spare height. */
  isExpanded?: boolean;
}

export function PositionCard({
  fix,
  title,
  subtitle,
  isExpanded = false,
}: PositionCardProps): ReactNode {
  const nowMs = useServerTime();
  const zoom = getFixZoom(useHasStreets());
  const { fixAt, ...center } = fix;
  const isLive = useIsOnline() && getFreshness(getElapsedMs(fixAt, nowMs)) === 'live';
  return (
    <Card padding="none" className={isExpanded ? 'grow' : undefined}>
      <MapView
        accessibilityLabel={`Map: ${title}`}
        camera={{ center, zoom }}
        className={isExpanded ? 'min-h-32 grow' : 'h-36'}
      >
        <MapMarker coordinate={center} zIndex={1} reservedBoxes={DOT_BOXES}>
          {MARKER}
        </MapMarker>
      </MapView>
      <View className="px-4 py-1">
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <ListRow
            title={title}
            subtitle={subtitle}
            trailing={
              isLive ? (
                <Pill label="Live" tone="green" />
              ) : (
                <Pill label={formatFixAge(fixAt, nowMs)} tone="amber" icon={Clock} />
              )
            }
          />
        </MaxFontScaleContext>
      </View>
    </Card>
  );
}
