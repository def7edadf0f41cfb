import type { Box } from '@ghatline/domain/maps/labelPlacement';
import type { Size } from '@ghatline/domain/maps/projection';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Users from 'lucide-react-native/icons/users';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { useGoBack } from '../../../components/layout/useGoBack';
import { setMuted, useSavedGuidanceStore } from '../../guidance/guidanceStore';
import type { CameraMode } from '../core/liveCamera';

const SIZE = 56;
const SIDE_MARGIN = 16;
const VERTICAL_MARGIN = 12;
/** A control and the gap beside it. */
export const CONTROL_CLEARANCE = SIZE + 12;
const BUTTON_PROPS = { variant: 'round', size: 'large' } as const;

const styles = StyleSheet.create({
  // When banners leave too little height, the lower control wraps to the left of the upper one.
  rightColumn: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    bottom: VERTICAL_MARGIN,
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: 8,
    pointerEvents: 'box-none',
  },
});

/** Where the controls are in a map area of `size`. */
export function listControlBoxes({ width, height }: Size): Box[] {
  const [left, top] = [SIDE_MARGIN + SIZE / 2, VERTICAL_MARGIN + SIZE / 2];
  const centers = [
    { x: left, y: top },
    { x: width - left, y: top },
    { x: width - left, y: height - top },
  ];
  return centers.map((center) => ({ ...center, width: SIZE, height: SIZE }));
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
  const top = topInset + VERTICAL_MARGIN;
  const isFollowing = cameraMode.kind === 'follow';
  return (
    <>
      <View className="absolute" style={{ top, left: SIDE_MARGIN }}>
        <IconButton {...BUTTON_PROPS} icon={ArrowLeft} label="Back" onPress={goBack} />
      </View>
      <View style={[styles.rightColumn, { top }]}>
        <IconButton
          {...BUTTON_PROPS}
          icon={isMuted ? VolumeOff : Volume2}
          label={isMuted ? 'Unmute directions' : 'Mute directions'}
          onPress={() => setMuted(!isMuted)}
        />
        <IconButton
          {...BUTTON_PROPS}
          icon={isFollowing ? Users : LocateFixed}
          label={isFollowing ? 'Show the whole group' : 'Follow me'}
          onPress={() => onCameraModeChange({ kind: isFollowing ? 'group' : 'follow' })}
        />
      </View>
    </>
  );
}
