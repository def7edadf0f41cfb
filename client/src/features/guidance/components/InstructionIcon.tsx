import type { Maneuver } from '@ghatline/domain/maps/routeSchemas';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Merge from 'lucide-react-native/icons/merge';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Ship from 'lucide-react-native/icons/ship';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import type { Instruction } from '../core/instruction';

/** India drives on the left, so a roundabout runs clockwise and a U-turn goes to the right. */
const ICONS_BY_MANEUVER: Record<Maneuver, LucideIcon> = {
  depart: ArrowUp,
  straight: ArrowUp,
  keep_left: ArrowUpLeft,
  keep_right: ArrowUpRight,
  slight_left: ArrowUpLeft,
  slight_right: ArrowUpRight,
  left: CornerUpLeft,
  right: CornerUpRight,
  sharp_left: ArrowDownLeft,
  sharp_right: ArrowDownRight,
  u_turn: Redo2,
  merge: Merge,
  roundabout: RotateCw,
  ferry: Ship,
  arrive: Flag,
};

function getGlyph(instruction: Instruction): { icon: LucideIcon; rotationDegrees: number } {
  if (instruction.kind === 'arrived') return { icon: Flag, rotationDegrees: 0 };
  if (instruction.kind === 'offRoute') {
    return { icon: ArrowUp, rotationDegrees: instruction.bearing - (instruction.heading ?? 0) };
  }
  const { maneuver } = instruction.step;
  return { icon: ICONS_BY_MANEUVER[maneuver], rotationDegrees: maneuver === 'u_turn' ? 90 : 0 };
}

export function InstructionIcon({ instruction }: { instruction: Instruction }): ReactNode {
  const { icon, rotationDegrees } = getGlyph(instruction);
  const exitNumber = instruction.kind === 'step' ? instruction.step.roundaboutExit : null;
  return (
    <View className="items-center justify-center">
      <View style={{ transform: [{ rotate: `${Math.round(rotationDegrees)}deg` }] }}>
        <Icon icon={icon} size={52} color="white" />
      </View>
      {exitNumber !== null && (
        <Text variant="heading" color="white" allowFontScaling={false} className="absolute">
          {exitNumber}
        </Text>
      )}
    </View>
  );
}
