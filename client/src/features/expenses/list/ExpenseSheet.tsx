import { formatDayAndTime } from '@ghatline/domain/common/format';
import { formatMoney } from '@ghatline/domain/expenses/money';
import { canChangeExpense } from '@ghatline/domain/expenses/policy';
import { createShareDecoder } from '@ghatline/domain/expenses/shares';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiAction } from '../../../api/useApiMutation';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { DividedList } from '../../../components/DividedList';
import { IconTile } from '../../../components/IconTile';
import { joinFacts } from '../../../components/joinFacts';
import { ListRow } from '../../../components/ListRow';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { Text } from '../../../components/Text';
import { getExpenseIcon } from '../components/expenseCategories';
import { Money } from '../components/Money';
import type { ExpenseListRow } from '../core/expenseRows';
import { describeEntry, describeLastWrite, describeRejection, getRider } from '../core/ledgerTexts';
import type { ProjectedLedger } from '../core/projectLedger';
import { submitWrite } from '../sync/submitWrite';
import { resolveWrite } from '../sync/writeQueueStore';

interface ExpenseSheetProps {
  ledger: ProjectedLedger;
  row: ExpenseListRow;
  onClose: () => void;
}

export function ExpenseSheet({
  ledger,
  row: { entry, write },
  onClose,
}: ExpenseSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useApiAction(
    (_input: void, apiClient) =>
      submitWrite(apiClient, ledger, { expenseId: entry.id, content: entry, isDelete: true }),
    { successText: 'Expense deleted' },
  );
  const rejectionText = describeRejection(write);
  const removal =
    write && rejectionText
      ? {
          label: 'Discard',
          title: 'Discard your change?',
          message: 'It exists only on this phone. The balances stay as they are.',
          onConfirm: () => resolveWrite(ledger.rideId, write),
        }
      : {
          label: 'Delete',
          title: 'Delete this expense?',
          message: `${formatMoney(entry.amountMinor)} for “${entry.description}” comes off the total and everyone’s share. Payments already made stay.`,
          onConfirm: () => deletion.mutate(),
        };

  function openForm(): void {
    onClose();
    router.push(`/ride/${ledger.rideId}/expense?expenseId=${entry.id}`);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={entry.description}
      subtitle={describeEntry(ledger, entry)}
      footer={
        (rejectionText !== undefined || canChangeExpense(ledger.viewer, entry)) && (
          <ButtonRow>
            <Button
              label={removal.label}
              variant="dangerOutline"
              onPress={() => setIsConfirming(true)}
            />
            <Button label="Edit" icon={Pencil} onPress={openForm} />
          </ButtonRow>
        )
      }
    >
      {rejectionText !== undefined && <Banner tone="red" message={rejectionText} />}
      <View className="flex-row items-center gap-3">
        <IconTile icon={getExpenseIcon(entry.description)} size={48} />
        <View className="flex-1">
          <Money variant="display" amountMinor={entry.amountMinor} />
          <Text variant="caption" color="muted">
            {joinFacts([describeLastWrite(ledger, entry), formatDayAndTime(entry.updatedAt)])}
          </Text>
        </View>
      </View>
      <DividedList>
        {createShareDecoder(ledger.riders)(entry).map(({ userId, amountMinor }) => (
          <ListRow
            key={userId}
            leading={<RiderAvatar rider={getRider(ledger, userId)} size={32} />}
            title={getRider(ledger, userId).name}
            numberOfLines={2}
            trailing={<Money variant="body" amountMinor={amountMinor} />}
          />
        ))}
      </DividedList>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={removal.title}
        message={removal.message}
        confirmLabel={removal.label}
        onConfirm={() => {
          removal.onConfirm();
          onClose();
        }}
      />
    </Sheet>
  );
}
