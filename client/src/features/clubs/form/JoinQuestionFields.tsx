import { MAX_JOIN_QUESTIONS } from '@ghatline/domain/clubs/membership';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { IconButton } from '../../../components/IconButton';
import type { ClubFormValues } from '../core/clubForm';

export function JoinQuestionFields({ form }: { form: UseFormReturn<ClubFormValues> }): ReactNode {
  const { control } = form;
  const questions = useWatch({ control, name: 'joinQuestions' });

  function setQuestions(nextQuestions: string[]): void {
    form.clearErrors('joinQuestions');
    form.setValue('joinQuestions', nextQuestions, { shouldDirty: true });
  }

  return (
    <>
      {questions.map((question, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`joinQuestions.${index}`}
          label={`Join question ${index + 1}`}
          placeholder="What do you ride?"
          autoFocus={question === ''}
          trailing={
            <IconButton
              icon={X}
              label={`Remove question ${index + 1}`}
              color="input-muted"
              className="-my-2 -mr-3"
              onPress={() =>
                setQuestions(questions.filter((_, otherIndex) => otherIndex !== index))
              }
            />
          }
        />
      ))}
      {questions.length < MAX_JOIN_QUESTIONS && (
        <Button
          label="Add a join question"
          icon={Plus}
          variant="outline"
          size="medium"
          onPress={() => setQuestions([...questions, ''])}
        />
      )}
    </>
  );
}
