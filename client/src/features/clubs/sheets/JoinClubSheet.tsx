import {
  DEFAULT_JOIN_QUESTION,
  joinInputSchema,
  MAX_ANSWER_LENGTH,
} from '@ghatline/domain/clubs/membership';
import { getStatusAfterJoin } from '@ghatline/domain/clubs/policy';
import { createRequiredTextSchema } from '@ghatline/domain/common/schemas';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { useApiForm } from '../../../api/useApiForm';
import { Button } from '../../../components/Button';
import { FormSwitchRow } from '../../../components/forms/FormSwitchRow';
import { FormTextField } from '../../../components/forms/FormTextField';
import { IconText } from '../../../components/IconText';
import { FormSheet } from '../../../components/sheets/FormSheet';
import { Text } from '../../../components/Text';
import { describeJoinResult } from '../core/clubTexts';
import type { ClubSheetProps } from './clubSheetProps';

const requiredAnswersSchema = joinInputSchema.extend({
  answers: z.array(createRequiredTextSchema(MAX_ANSWER_LENGTH, 'Answer this question')).optional(),
});

export function JoinClubSheet({ club, onClose }: ClubSheetProps): ReactNode {
  const hasQuestions = club.joinQuestions.length > 0;
  const questions = hasQuestions ? club.joinQuestions : [`${DEFAULT_JOIN_QUESTION} (optional)`];
  const needsApproval = getStatusAfterJoin(club.privacy, club.membership) === 'pending';
  const { form, submitForm, isSaving } = useApiForm({
    schema: hasQuestions ? requiredAnswersSchema : joinInputSchema,
    defaultValues: { answers: questions.map(() => ''), sharePhone: false },
    save: (values, apiClient) => apiClient.joinClub({ clubId: club.id, ...values }),
    successText: (result) => describeJoinResult(club, result),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      isOpen
      onClose={onClose}
      hasChanges={form.formState.isDirty}
      title={needsApproval ? 'Ask to join' : 'Join club'}
      subtitle={club.name}
      footer={
        <Button
          label={needsApproval ? 'Send request' : 'Join'}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      {questions.map((question, index) => (
        <View key={index} className="gap-2 pt-1">
          <Text aria-hidden variant="smallLabel">
            {question}
          </Text>
          <FormTextField
            control={form.control}
            name={`answers.${index}`}
            label={question}
            placeholder="Your answer"
            multiline
            isLabelHidden
          />
        </View>
      ))}
      <FormSwitchRow
        control={form.control}
        name="sharePhone"
        title="Show my number to the admins"
        subtitle="It helps them recognise you. Other members never see it."
      />
      <IconText icon={Eye} variant="caption">
        The admins see your name, photo, city, bikes and answers, and when you asked.
      </IconText>
    </FormSheet>
  );
}
