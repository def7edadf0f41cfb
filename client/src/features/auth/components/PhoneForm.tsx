import { groupPhoneDigits } from '@ghatline/domain/auth/phone';
import { endpoints } from '@ghatline/domain/contract/endpoints';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useApiForm } from '../../../api/useApiForm';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { recordCodeRequest } from '../codeRequestStore';
import { applyPhoneEdit } from '../core/phoneEntry';
import { useRequestFailure } from '../hooks/useRequestFailure';

export function PhoneForm(): ReactNode {
  const failure = useRequestFailure();
  const { form, submitForm, isSaving } = useApiForm({
    schema: endpoints.requestSignInCode.input,
    defaultValues: { phone: '' },
    save: (values, apiClient) => apiClient.requestSignInCode(values),
    onError: failure.setError,
    onSuccess(codeRequest) {
      failure.clearError();
      recordCodeRequest(codeRequest);
      router.push('/verify');
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'phone' });

  function changePhone(text: string): void {
    failure.clearError();
    field.onChange(applyPhoneEdit(field.value, text));
  }

  return (
    <View className="gap-3">
      <TextField
        ref={field.ref}
        label="Mobile number"
        isLabelHidden
        prefix={field.value.includes('+') ? undefined : '+91'}
        placeholder="Mobile number"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={changePhone}
        onBlur={() => form.setValue('phone', groupPhoneDigits(field.value))}
        onSubmitEditing={submitForm}
        inputMode="tel"
        autoComplete="tel"
      />
      {failure.text && <Banner tone="red" icon={CircleAlert} message={failure.text} />}
      <Button
        label={failure.isRetryable ? 'Retry' : 'Send code'}
        onPress={submitForm}
        isLoading={isSaving}
        isDisabled={failure.waitSeconds > 0}
      />
    </View>
  );
}
