import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { joinClassNames } from '../../../theme/classNames';
import { describeInstruction } from '../core/instruction';
import { useGuidance } from '../guidanceStore';
import { InstructionIcon } from './InstructionIcon';

/** Says why there is no instruction. */
export interface GuidanceNotice {
  icon: LucideIcon;
  headline: string;
  detail: string;
}

interface InstructionPanelProps {
  rideId: string;
  notice: GuidanceNotice;
}

export function InstructionPanel({ rideId, notice }: InstructionPanelProps): ReactNode {
  const { instruction } = useGuidance(rideId);
  const isCompact = useIsCompactScreen();
  const { headline, detail, sentence } = instruction
    ? describeInstruction(instruction)
    : { ...notice, sentence: `${notice.headline}. ${notice.detail}` };
  const isExactTurn = instruction?.kind === 'step' && instruction.step.roadDataLevel === 'street';

  return (
    <View
      accessible
      role="heading"
      aria-level={1}
      aria-label={sentence}
      className={joinClassNames(
        'min-h-[92px] flex-row items-center',
        isCompact ? 'gap-1 py-2 pl-1 pr-2' : 'gap-3 px-4 py-3',
        instruction && instruction.kind !== 'offRoute' ? 'bg-instruction' : 'bg-ink',
      )}
    >
      <View className="w-[52px] items-center">
        {instruction ? (
          <InstructionIcon instruction={instruction} />
        ) : (
          <Icon icon={notice.icon} size={36} color="white" />
        )}
      </View>
      <View className="flex-1">
        <Text variant={isExactTurn ? 'display' : 'title'} color="white" isTabular>
          {headline}
        </Text>
        <Text
          variant={isCompact ? 'body' : 'subheading'}
          weight="medium"
          color="white"
          numberOfLines={3}
        >
          {detail}
        </Text>
      </View>
    </View>
  );
}
