import { isLedgerMember } from '@ghatline/domain/expenses/policy';
import type { ExpenseFields, LedgerRider } from '@ghatline/domain/expenses/schemas';
import { memo, type ReactNode, useCallback } from 'react';
import { type Control, useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { CheckboxRow } from '../../../components/forms/CheckboxRow';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { TextField } from '../../../components/forms/TextField';
import { Deferred } from '../../../components/layout/Deferred';
import { ListCard } from '../../../components/ListCard';
import { ListRow, type ListRowContent } from '../../../components/ListRow';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { RiderAvatar } from '../../../components/RiderAvatar';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../hooks/useIsCompactScreen';
import type { ExpenseFormFields } from '../core/expenseForm';

const SPLIT_OPTIONS = [
  { value: 'equal', label: 'Equal split' },
  { value: 'custom', label: 'Custom split' },
] as const;

export type ExpenseFormControl = Control<ExpenseFormFields, unknown, ExpenseFields>;

interface SplitFieldsProps {
  form: UseFormReturn<ExpenseFormFields, unknown, ExpenseFields>;
  riders: LedgerRider[];
}

function getRowContent(rider: LedgerRider): ListRowContent {
  const attendanceText = rider.isAbsent ? 'Marked absent' : undefined;
  return {
    title: rider.name,
    subtitle: rider.isJoined ? attendanceText : 'Left the ride',
    leading: <RiderAvatar rider={rider} size={32} />,
    numberOfLines: 2,
  };
}

interface ParticipantFieldProps {
  rider: LedgerRider;
  isChecked: boolean;
  onChange: (userId: string, isChecked: boolean) => void;
}

const ParticipantField = memo(function ParticipantField({
  rider,
  isChecked,
  onChange,
}: ParticipantFieldProps): ReactNode {
  return (
    <CheckboxRow
      {...getRowContent(rider)}
      isChecked={isChecked}
      onChange={(value) => onChange(rider.userId, value)}
    />
  );
});

function EqualSplitFields({ form: { control, getValues }, riders }: SplitFieldsProps): ReactNode {
  const { value: selectedIds, onChange } = useController({ control, name: 'participantIds' }).field;
  const setParticipation = useCallback(
    (userId: string, isChecked: boolean) => {
      const otherIds = getValues('participantIds').filter((id) => id !== userId);
      onChange(isChecked ? [...otherIds, userId] : otherIds);
    },
    [getValues, onChange],
  );
  const memberIds = riders.filter(isLedgerMember).map(({ userId }) => userId);
  const action = memberIds.every((userId) => selectedIds.includes(userId))
    ? { label: 'Clear', onPress: () => onChange([]) }
    : { label: 'Everyone', onPress: () => onChange(memberIds) };
  return (
    <>
      <SectionHeader title="Who took part" action={action} />
      <ListCard>
        {riders.map((rider) => (
          <ParticipantField
            key={rider.userId}
            rider={rider}
            isChecked={selectedIds.includes(rider.userId)}
            onChange={setParticipation}
          />
        ))}
      </ListCard>
    </>
  );
}

const ShareField = memo(function ShareField({
  control,
  rider,
  hasAvatar,
}: {
  control: ExpenseFormControl;
  rider: LedgerRider;
  hasAvatar: boolean;
}): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `shareTexts.${rider.userId}` });
  const { leading, ...content } = getRowContent(rider);
  return (
    <View className={error && 'pb-2'}>
      <ListRow
        {...content}
        leading={hasAvatar && leading}
        action={
          <TextField
            ref={ref}
            label={`Share of ${rider.name}`}
            isLabelHidden
            isCompact
            leading={<Text color="input-muted">₹</Text>}
            placeholder="0"
            inputMode="decimal"
            value={value ?? ''}
            onChangeText={onChange}
            aria-invalid={Boolean(error)}
            className="my-2 w-32"
          />
        }
      />
      <FieldMessage error={error?.message} />
    </View>
  );
});

export function SplitFields({ form, riders }: SplitFieldsProps): ReactNode {
  const { control } = form;
  const { value: split, onChange } = useController({ control, name: 'split' }).field;
  const isNarrow = useIsNarrowScreen();
  return (
    <>
      <ChoiceChips
        label="Split"
        layout="fill"
        options={SPLIT_OPTIONS}
        value={split}
        onChange={onChange}
      />
      <Deferred>
        {split === 'equal' ? (
          <EqualSplitFields form={form} riders={riders} />
        ) : (
          <>
            <SectionHeader title="Each rider’s share" />
            {/* A name shares its row with a field of fixed width. */}
            <MaxFontScaleContext value={1.3}>
              <ListCard>
                {riders.map((rider) => (
                  <ShareField
                    key={rider.userId}
                    control={control}
                    rider={rider}
                    hasAvatar={!isNarrow}
                  />
                ))}
              </ListCard>
            </MaxFontScaleContext>
          </>
        )}
      </Deferred>
    </>
  );
}
