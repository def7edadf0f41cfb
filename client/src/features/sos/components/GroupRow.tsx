import { formatCount } from '@ghatline/domain/common/format';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';

interface GroupRowProps {
  riderCount: number;
  names: string[];
  trailing?: ReactNode;
}

export function GroupRow({ riderCount, names, trailing }: GroupRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={Users} isRound />}
      title={formatCount(riderCount, 'rider')}
      subtitle={names.join(', ')}
      numberOfLines={2}
      trailing={trailing}
    />
  );
}
