import { formatPhone } from '@ghatline/domain/auth/phone';
import { SIGN_IN_CODE_LENGTH } from '@ghatline/domain/auth/signInCode';
import { Redirect, router } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useApiMutation } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';
import { useIsCompactScreen } from '../../../hooks/useIsCompactScreen';
import { useSessionStore } from '../../../session/sessionStore';
import { useCodeRequestStore } from '../codeRequestStore';
import { CodeInput } from '../components/CodeInput';
import { ResendCodeRow } from '../components/ResendCodeRow';
import { useRequestFailure } from '../hooks/useRequestFailure';

function CodeHeading({ phone }: { phone: string }): ReactNode {
  // On a compact screen the icon would push the digits under the keyboard.
  const hasIcon = !useIsCompactScreen();
  return (
    <View>
      {hasIcon && (
        <View className="pb-5">
          <IconTile icon={MessageSquareText} tone="green" size={56} />
        </View>
      )}
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.2}>
        Enter your code
      </Text>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap gap-x-1">
          <MaxFontScaleContext value={1.4}>
            <Text color="muted">Sent to</Text>
            <Text weight="medium">{formatPhone(phone)}</Text>
          </MaxFontScaleContext>
        </View>
        <Button
          label="Change"
          accessibilityLabel="Change number"
          variant="text"
          size="medium"
          onPress={() => router.dismissTo('/sign-in')}
        />
      </View>
    </View>
  );
}

function CodeForm({ phone }: { phone: string }): ReactNode {
  const [code, setCode] = useState('');
  const failure = useRequestFailure();
  const verification = useApiMutation('verifySignInCode', {
    onSuccess: ({ token, user }) => useSessionStore.setState({ token, user }),
    onError: failure.setError,
  });
  const canVerify = !verification.isPending && failure.waitSeconds === 0;

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    if (!canVerify) return;
    failure.clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH) verification.mutate({ phone, code: newCode });
  }

  function clearCode(): void {
    setCode('');
    failure.clearError();
  }

  return (
    <Screen
      fallbackHref="/sign-in"
      footer={
        <Button
          label={failure.isRetryable ? 'Retry' : 'Verify'}
          isLoading={verification.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH || failure.waitSeconds > 0}
          onPress={() => verification.mutate({ phone, code })}
        />
      }
    >
      <CodeHeading phone={phone} />
      <CodeInput
        code={code}
        isInvalid={failure.text !== undefined && !failure.isRetryable}
        onChange={changeCode}
      />
      <FieldMessage error={failure.text} />
      <ResendCodeRow phone={phone} minWaitSeconds={failure.waitSeconds} onResent={clearCode} />
    </Screen>
  );
}

export function VerifyScreen(): ReactNode {
  const phone = useCodeRequestStore((state) => state.phone);
  return phone ? <CodeForm phone={phone} /> : <Redirect href="/sign-in" />;
}
