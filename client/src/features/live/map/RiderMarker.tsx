import { memo, type ReactNode, useMemo } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { LabelledSymbol } from '../../maps/components/LabelledSymbol';
import { MapMarker } from '../../maps/components/MapMarker';
import { useLocationStore } from '../../tracking/location/locationService';
import { useRiderPosition } from '../../tracking/positions/liveStore';
import { RIDER_DOT_SIZE, RIDER_LABEL_HEIGHT, type RiderMarkerLayout } from '../core/markerLayout';
import { RiderDot } from './RiderDot';
import { STATUS_STYLES } from './statusStyles';

const Z_INDEX = 10;
const LABEL_TEXT_PROPS = { numberOfLines: 1, allowFontScaling: false };

function RiderSymbol({ layout }: { layout: RiderMarkerLayout }): ReactNode {
  const { participant, riderCount, freshness, title, status, labelBox } = layout;
  const { color, icon } = STATUS_STYLES[status.kind];
  const subject = riderCount > 1 ? riderCount : participant;
  return (
    <LabelledSymbol
      symbol={<RiderDot subject={subject} freshness={freshness} size={RIDER_DOT_SIZE} />}
      symbolSize={RIDER_DOT_SIZE}
      labelBox={labelBox}
    >
      <View
        className="shrink flex-row items-center gap-1 rounded-lg border border-border bg-background px-2"
        style={{ height: RIDER_LABEL_HEIGHT }}
      >
        <Text variant="smallLabel" className="mr-0.5 shrink" {...LABEL_TEXT_PROPS}>
          {title}
        </Text>
        {icon && <Icon icon={icon} size={14} color={color} />}
        <Text variant="caption" color={color} className="shrink-0" {...LABEL_TEXT_PROPS}>
          {status.text}
        </Text>
      </View>
    </LabelledSymbol>
  );
}

/** A marker is centred on its point, so padding on one side shifts its content by half as much. */
function getOffsetPadding({ x, y } = { x: 0, y: 0 }): ViewStyle {
  return {
    paddingLeft: Math.max(0, 2 * x),
    paddingRight: Math.max(0, -2 * x),
    paddingTop: Math.max(0, 2 * y),
    paddingBottom: Math.max(0, -2 * y),
  };
}

interface RiderMarkerProps {
  rideId: string;
  layout: RiderMarkerLayout;
}

/** A ping moves this one marker, and does not render its content again. */
export const RiderMarker = memo(function RiderMarker({
  rideId,
  layout,
}: RiderMarkerProps): ReactNode {
  const position = useRiderPosition(rideId, layout.participant.participantNumber);
  const ownPosition = useLocationStore((state) => layout.ownOffset && state.position);
  const symbol = useMemo(
    () => (
      <View style={getOffsetPadding(layout.ownOffset)}>
        <RiderSymbol layout={layout} />
      </View>
    ),
    [layout],
  );
  return (
    position && (
      <MapMarker
        coordinate={ownPosition ?? position}
        zIndex={Z_INDEX}
        accessibilityLabel={layout.accessibilityLabel}
      >
        {symbol}
      </MapMarker>
    )
  );
});
