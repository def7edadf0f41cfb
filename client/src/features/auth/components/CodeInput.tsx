import { SIGN_IN_CODE_LENGTH } from '@ghatline/domain/auth/signInCode';
import { type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../../components/Text';
import { joinClassNames } from '../../../theme/classNames';
import { applyCodeEdit } from '../core/codeEntry';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

interface DigitBoxProps {
  digit: string | undefined;
  isActive: boolean;
  isInvalid: boolean;
}

function DigitBox({ digit, isActive, isInvalid }: DigitBoxProps): ReactNode {
  const validBorderClassName = isActive ? 'border-primary' : 'border-input-border';
  return (
    <View
      className={joinClassNames(
        'min-h-[60px] flex-1 items-center justify-center rounded-xl bg-input',
        isActive ? 'border-2' : 'border',
        isInvalid ? 'border-danger-text' : validBorderClassName,
      )}
    >
      {isActive ? <View className="h-6 w-0.5 bg-primary" /> : <Text variant="title">{digit}</Text>}
    </View>
  );
}

/** One invisible field lies over the boxes, so that autofill, paste and screen readers all work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={code[index]}
            isActive={isFocused && index === code.length}
            isInvalid={isInvalid}
          />
        ))}
      </View>
      <TextInput
        aria-label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        value={code}
        onChangeText={(text) => onChange(applyCodeEdit(code, text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        // iOS gives no touches to a view whose opacity is 0.01 or less.
        className="absolute inset-0 text-base opacity-[0.02] web:opacity-0"
      />
    </View>
  );
}
