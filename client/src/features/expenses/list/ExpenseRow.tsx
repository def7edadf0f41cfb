import type { ReactNode } from 'react';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { getExpenseIcon } from '../components/expenseCategories';
import { Money } from '../components/Money';
import { WaitingPill } from '../components/WaitingPill';
import type { ExpenseListRow } from '../core/expenseRows';
import { describeEntry, describeLastWrite, describeRejection } from '../core/ledgerTexts';
import type { LedgerHeader } from '../core/projectLedger';

interface ExpenseRowProps {
  ledger: LedgerHeader;
  row: ExpenseListRow;
  onPress: () => void;
}

export function ExpenseRow({
  ledger,
  row: { entry, write, isCounted },
  onPress,
}: ExpenseRowProps): ReactNode {
  const rejectionText = describeRejection(write);
  const isDeleted = !isCounted && !rejectionText;
  const isAsPayerAdded = entry.editorId === entry.payerId && entry.updatedAt === entry.createdAt;
  return (
    <ListRow
      leading={
        <IconTile
          icon={getExpenseIcon(entry.description)}
          tone={rejectionText ? 'red' : 'neutral'}
        />
      }
      title={entry.description}
      subtitle={
        <>
          <Text variant="small" color="muted">
            {isDeleted ? 'Deleted by you' : describeEntry(ledger, entry)}
          </Text>
          {isCounted && !isAsPayerAdded && (
            <Text variant="caption" color="muted">
              {describeLastWrite(ledger, entry)}
            </Text>
          )}
          {rejectionText !== undefined && (
            <Text variant="small" color="danger-text">
              {rejectionText}
            </Text>
          )}
          {write?.status === 'waiting' && <WaitingPill />}
        </>
      }
      trailing={
        !isDeleted && (
          <Money amountMinor={entry.amountMinor} color={isCounted ? 'foreground' : 'muted'} />
        )
      }
      onPress={isDeleted ? undefined : onPress}
    />
  );
}
