import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { IconText } from '../../../components/IconText';
import { recordCodeRequest, useCodeRequestStore } from '../codeRequestStore';
import { useRequestFailure } from '../hooks/useRequestFailure';
import { useSecondsUntil } from '../hooks/useSecondsUntil';

interface ResendCodeRowProps {
  phone: string;
  /** A wait that applies besides the resend timer, such as the one after too many wrong codes. */
  minWaitSeconds: number;
  onResent: () => void;
}

/** "0:24" */
function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function ResendCodeRow({ phone, minWaitSeconds, onResent }: ResendCodeRowProps): ReactNode {
  const failure = useRequestFailure();
  const timerSeconds = useSecondsUntil(useCodeRequestStore((state) => state.resendAtMs));
  const waitSeconds = Math.max(timerSeconds, minWaitSeconds, failure.waitSeconds);
  const resend = useApiMutation('requestSignInCode', {
    successText: 'New code sent',
    onError: failure.setError,
    onSuccess(codeRequest) {
      failure.clearError();
      recordCodeRequest(codeRequest);
      onResent();
    },
  });

  return (
    <View className="min-h-12 items-start justify-center gap-2">
      {waitSeconds > 0 ? (
        <IconText icon={Clock}>{`Resend code in ${formatMinutesAndSeconds(waitSeconds)}`}</IconText>
      ) : (
        <Button
          label="Resend code"
          icon={RotateCw}
          variant="tonal"
          size="medium"
          isLoading={resend.isPending}
          onPress={() => resend.mutate({ phone })}
        />
      )}
      <FieldMessage error={failure.text} />
    </View>
  );
}
