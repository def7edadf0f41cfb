import { formatMoney } from '@ghatline/domain/expenses/money';
import { canSettleTransfer } from '@ghatline/domain/expenses/policy';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { showToast } from '../../../components/feedback/toastStore';
import { IconText } from '../../../components/IconText';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Text } from '../../../components/Text';
import { Money } from '../components/Money';
import { WaitingPill } from '../components/WaitingPill';
import { countDigitWidths, describeSettlement, getRider, getShortName } from '../core/ledgerTexts';
import type { LedgerHeader, ProjectedSettlement } from '../core/projectLedger';

const MIN_TEXT_WIDTH = 96;
/** The width of a digit of the amount at its largest text size. */
const MAX_DIGIT_WIDTH = 14.8;

interface SettlementRowProps {
  ledger: LedgerHeader;
  settlement: ProjectedSettlement;
}

function SettlementButton({
  ledger,
  settlement,
  settlementId,
}: SettlementRowProps & { settlementId: string }): ReactNode {
  const { rideId, viewer } = ledger;
  const { fromUserId, amountMinor } = settlement;
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const summary = `${describeSettlement(ledger, settlement)} ${formatMoney(amountMinor)}`;
  const debtorText =
    fromUserId === viewer.userId ? 'Your' : `${getShortName(ledger, fromUserId)}’s`;
  const input = { rideId, settlementId, expectedAmountMinor: amountMinor };

  const undoing = useApiMutation('updateSettlement', { successText: 'Payment undone' });
  function undoPayment(): void {
    setIsConfirmingUndo(false);
    undoing.mutate({ ...input, paid: false });
  }
  const marking = useApiMutation('updateSettlement', {
    onSuccess: () =>
      showToast(`${debtorText} ${formatMoney(amountMinor)} marked paid`, {
        action: { label: 'Undo', onPress: undoPayment },
      }),
  });

  if (!settlement.paid) {
    return (
      <Button
        label="Mark paid"
        accessibilityLabel={`Mark paid: ${summary}`}
        variant="tonal"
        size="medium"
        isLoading={marking.isPending}
        onPress={() => marking.mutate({ ...input, paid: true })}
      />
    );
  }
  return (
    <>
      <Button
        label="Paid"
        accessibilityLabel={`Paid: ${summary}. Change`}
        icon={CircleCheck}
        variant="text"
        className="px-4"
        isLoading={undoing.isPending}
        onPress={() => setIsConfirmingUndo(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmingUndo}
        onClose={() => setIsConfirmingUndo(false)}
        title="Undo this payment?"
        message={`${summary}. It will be owed again, and we’ll let them know.`}
        confirmLabel="Undo payment"
        isDestructive={false}
        onConfirm={undoPayment}
      />
    </>
  );
}

export function SettlementRow({ ledger, settlement }: SettlementRowProps): ReactNode {
  const { id, fromUserId, toUserId, amountMinor, paid } = settlement;
  const picturedId = fromUserId === ledger.viewer.userId ? toUserId : fromUserId;
  // The button moves to a second line before the amount would wrap.
  const amountWidth = countDigitWidths(formatMoney(amountMinor)) * MAX_DIGIT_WIDTH;
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3 py-3">
      <RiderAvatar rider={getRider(ledger, picturedId)} />
      <View className="flex-1" style={{ minWidth: Math.max(MIN_TEXT_WIDTH, amountWidth) }}>
        <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
          {describeSettlement(ledger, settlement)}
        </Text>
        <Money
          variant="subheading"
          color={paid ? 'muted' : 'foreground'}
          amountMinor={amountMinor}
        />
        {id === null && <WaitingPill />}
      </View>
      {id !== null && canSettleTransfer(ledger.viewer, settlement) ? (
        <SettlementButton ledger={ledger} settlement={settlement} settlementId={id} />
      ) : (
        paid && (
          <IconText icon={CircleCheck} iconColor="primary" variant="smallLabel" className="px-4">
            Paid
          </IconText>
        )
      )}
    </View>
  );
}
