import { formatCount } from '@ghatline/domain/common/format';
import type { Balance } from '@ghatline/domain/expenses/balances';
import { formatMoney } from '@ghatline/domain/expenses/money';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import { getBalanceColor } from '../components/balanceColor';
import { Money } from '../components/Money';
import { countDigitWidths, getBalanceLabel, getShortName } from '../core/ledgerTexts';
import type { ProjectedLedger } from '../core/projectLedger';
import { getAmountWidth } from './amountWidth';
import { BalanceBar } from './BalanceBar';

const COLLAPSED_ROW_COUNT = 6;
/** Larger names and amounts would leave no width for the bars. */
const MAX_FONT_SCALE = 1.3;

const LEGEND = [
  { label: 'Owes', colorClass: 'bg-danger-text' },
  { label: 'Gets back', colorClass: 'bg-primary' },
  { label: 'Paid', colorClass: 'bg-input-border' },
];

function formatSignedAmount({ amountMinor }: Balance): string {
  if (amountMinor === 0) return 'Settled';
  return `${amountMinor > 0 ? '+' : '−'}${formatMoney(amountMinor)}`;
}

function getOriginalMinor({ paidMinor, shareMinor }: Balance): number {
  return paidMinor - shareMinor;
}

/** The viewer, then the largest balances from creditors to debtors. A payment moves no row. */
function listVisibleBalances(
  { balances, ownBalance }: ProjectedLedger,
  rowCount: number,
): Balance[] {
  const others = balances
    .filter((balance) => balance !== ownBalance)
    .sort((first, second) => Math.abs(getOriginalMinor(second)) - Math.abs(getOriginalMinor(first)))
    .slice(0, rowCount - 1)
    .sort((first, second) => getOriginalMinor(second) - getOriginalMinor(first));
  return [ownBalance, ...others];
}

export function BalancesCard({ ledger }: { ledger: ProjectedLedger }): ReactNode {
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  const ownMinor = ledger.ownBalance.amountMinor;
  const balances = listVisibleBalances(ledger, rowCount);
  const amounts = balances.flatMap((balance) => [balance.amountMinor, getOriginalMinor(balance)]);
  const scale = { minMinor: Math.min(0, ...amounts), maxMinor: Math.max(0, ...amounts) };
  const digitCount = Math.max(
    ...balances.map((balance) => countDigitWidths(formatSignedAmount(balance))),
  );
  // Every amount gets the same width, so that the bars line up.
  const amountWidth = getAmountWidth(digitCount, MAX_FONT_SCALE);

  return (
    <Card className="gap-3">
      <Money
        label={getBalanceLabel(ownMinor)}
        variant="display"
        color={getBalanceColor(ownMinor)}
        amountMinor={ownMinor}
      />
      <Divider />
      <View>
        <View aria-hidden className="mb-1 flex-row flex-wrap justify-center gap-x-4">
          {LEGEND.map(({ label, colorClass }) => (
            <View key={label} className="flex-row items-center gap-1.5">
              <View className={`h-2.5 w-2.5 rounded-sm ${colorClass}`} />
              <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
              </Text>
            </View>
          ))}
        </View>
        <View role="list" aria-label="Balances">
          {balances.map((balance) => (
            <View
              key={balance.userId}
              accessible
              role="listitem"
              className="flex-row items-center gap-2"
            >
              <Text
                variant="small"
                weight="medium"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="w-1/4"
              >
                {getShortName(ledger, balance.userId)}
              </Text>
              <BalanceBar
                scale={scale}
                amountMinor={balance.amountMinor}
                originalMinor={getOriginalMinor(balance)}
              />
              <Text
                variant="smallLabel"
                color={balance.amountMinor === 0 ? 'muted' : getBalanceColor(balance.amountMinor)}
                isTabular
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-right"
                style={{ minWidth: amountWidth }}
              >
                {formatSignedAmount(balance)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      {ledger.balances.some((balance) => !balances.includes(balance)) && (
        <Button
          label={`Show all ${formatCount(ledger.balances.length, 'rider')}`}
          variant="text"
          className="-my-3"
          onPress={() => setRowCount(Infinity)}
        />
      )}
    </Card>
  );
}
