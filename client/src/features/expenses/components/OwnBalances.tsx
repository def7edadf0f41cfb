import { formatDay } from '@ghatline/domain/common/format';
import { MAX_PAGE_SIZE } from '@ghatline/domain/common/paging';
import type { OwnBalance } from '@ghatline/domain/expenses/schemas';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiQuery } from '../../../api/useApiQuery';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinClassNames } from '../../../theme/classNames';
import { describeBalance } from '../core/ledgerTexts';

const COLLAPSED_ROW_COUNT = 3;

const SCOPES = {
  unsettled: { title: 'To settle', includesBalance: (item: OwnBalance) => item.balanceMinor !== 0 },
  left: {
    title: 'Expenses of rides you left',
    includesBalance: (item: OwnBalance) => !item.isJoined,
  },
};

interface OwnBalancesProps {
  scope: keyof typeof SCOPES;
  className?: string;
}

/** Leads to a ride's expenses without the ride, which a rider who has left may no longer see. */
export function OwnBalances({ scope, className }: OwnBalancesProps): ReactNode {
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const { data } = useApiQuery('listOwnBalances', { limit: MAX_PAGE_SIZE });
  const items = data?.items.filter(SCOPES[scope].includesBalance) ?? [];
  if (items.length === 0) return null;

  const expandAction = { label: 'Show all', onPress: () => setRowCount(Infinity) };
  return (
    <View className={joinClassNames('gap-3', className)}>
      <SectionHeader
        title={SCOPES[scope].title}
        action={items.length > rowCount ? expandAction : undefined}
      />
      <ListCard>
        {items.slice(0, rowCount).map(({ rideId, title, startAt, balanceMinor }) => (
          <ListRow
            key={rideId}
            leading={<IconTile icon={HandCoins} tone={balanceMinor < 0 ? 'amber' : 'green'} />}
            title={describeBalance(balanceMinor)}
            subtitle={`${title} · ${formatDay(startAt)}`}
            numberOfLines={2}
            onPress={() => router.push(`/ride/${rideId}/expenses?tab=settle`)}
          />
        ))}
      </ListCard>
    </View>
  );
}
