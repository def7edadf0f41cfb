import { describeExpiry } from '@ghatline/domain/deals/expiry';
import type { Deal } from '@ghatline/domain/deals/schemas';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import { copyText } from '../../../platform/copyText';
import { DEAL_CATEGORIES } from './dealCategories';

/** A longer description is a paragraph, which is too heavy in the heading's size. */
const MAX_HEADING_LENGTH = 60;

function ExpiryLabel({ label, isSoon }: ReturnType<typeof describeExpiry>): ReactNode {
  if (isSoon) return <Pill label={label} tone="amber" />;
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
      {label}
    </Text>
  );
}

export function DealCard({ deal, nowMs }: { deal: Deal; nowMs: number }): ReactNode {
  const { label, icon, color } = DEAL_CATEGORIES[deal.category];
  const expiryLabel = <ExpiryLabel {...describeExpiry(deal.expiresAt, nowMs)} />;
  const isNarrow = useIsNarrowScreen();
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className={`h-10 w-10 items-center justify-center self-start rounded-xl bg-${color}`}>
          <Icon icon={icon} color="white" />
        </View>
        <View className="flex-1">
          <Text variant="smallLabel" maxFontSizeMultiplier={1.5}>
            {deal.partner}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
            {isNarrow && expiryLabel}
          </View>
        </View>
        {!isNarrow && <View className="-ml-2">{expiryLabel}</View>}
      </View>
      <Text variant={deal.text.length > MAX_HEADING_LENGTH ? 'body' : 'heading'}>{deal.text}</Text>
      <Touchable
        aria-label={`Copy code ${deal.code}`}
        className="min-h-12 flex-row items-center gap-2 rounded-xl border border-dashed border-input-border px-4 py-2"
        onPress={() => void copyText(deal.code, 'Code copied')}
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.3}
          className="min-w-0 flex-1 tracking-[1.5px]"
        >
          {deal.code}
        </Text>
        <Icon icon={Copy} color="primary" />
        <Text variant="smallLabel" color="primary" maxFontSizeMultiplier={1.3}>
          Copy
        </Text>
      </Touchable>
    </Card>
  );
}
