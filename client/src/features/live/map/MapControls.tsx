import type { Box } from '@ghatline/domain/maps/labelPlacement';
import type { Size } from '@ghatline/domain/maps/projection';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ComponentProps, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useGoBack } from '../../../components/layout/useGoBack';
import { setMuted, useSavedGuidanceStore } from '../../guidance/guidanceStore';
import type { CameraMode } from '../core/liveCamera';

const SIZE = 56;
const SIDE_MARGIN = 16;
const TOP_MARGIN = 12;
/** Leaves the map's attribution visible. */
const BOTTOM_MARGIN = 28;

/** Where the controls are in a map area of `size`: one in each corner. */
export function listControlBoxes({ width, height }: Size): Box[] {
  return [SIDE_MARGIN + SIZE / 2, width - SIDE_MARGIN - SIZE / 2].flatMap((x) =>
    [TOP_MARGIN + SIZE / 2, height - BOTTOM_MARGIN - SIZE / 2].map((y) => ({
      x,
      y,
      width: SIZE,
      height: SIZE,
    })),
  );
}

function MapControl({
  position,
  ...buttonProps
}: ComponentProps<typeof IconButton> & { position: ViewStyle }): ReactNode {
  return (
    <View className="absolute" style={position}>
      <IconButton variant="round" size="large" {...buttonProps} />
    </View>
  );
}

interface MapControlsProps {
  rideId: string;
  /** The height of the map that the instruction panel covers. */
  topInset: number;
  cameraMode: CameraMode;
  onCameraModeChange: (mode: CameraMode) => void;
}

export function MapControls(props: MapControlsProps): ReactNode {
  const { rideId, topInset, cameraMode, onCameraModeChange } = props;
  const goBack = useGoBack(`/ride/${rideId}`);
  const isMuted = useSavedGuidanceStore((state) => state.isMuted);
  const top = topInset + TOP_MARGIN;
  return (
    <>
      <MapControl
        position={{ top, left: SIDE_MARGIN }}
        icon={ArrowLeft}
        label="Back"
        onPress={goBack}
      />
      <MapControl
        position={{ top, right: SIDE_MARGIN }}
        icon={isMuted ? VolumeOff : Volume2}
        label={isMuted ? 'Unmute directions' : 'Mute directions'}
        onPress={() => setMuted(!isMuted)}
      />
      {cameraMode.kind !== 'follow' && (
        <MapControl
          position={{ bottom: BOTTOM_MARGIN, left: SIDE_MARGIN }}
          icon={LocateFixed}
          label="Follow me"
          onPress={() => onCameraModeChange({ kind: 'follow' })}
        />
      )}
      {cameraMode.kind !== 'group' && (
        <MapControl
          position={{ bottom: BOTTOM_MARGIN, right: SIDE_MARGIN }}
          icon={Users}
          label="Show the whole group"
          onPress={() => onCameraModeChange({ kind: 'group' })}
        />
      )}
    </>
  );
}
