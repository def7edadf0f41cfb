import type { KeyboardEvent, ReactNode } from 'react';
import { Platform } from 'react-native';
import { joinClassNames } from '../../theme/classNames';
import { Touchable } from '../Touchable';

interface CheckableProps {
  role: 'checkbox' | 'radio' | 'switch';
  label?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
  className?: string;
  children: ReactNode;
}

/** The behaviour that checkboxes, radio buttons and switches share. */
export function Checkable({
  label,
  isChecked,
  isDisabled = false,
  onChange,
  className,
  ...touchableProps
}: CheckableProps): ReactNode {
  // react-native-web maps Space to a press only for role="button".
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    onChange(!isChecked);
  }

  return (
    <Touchable
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      className={joinClassNames(isDisabled && 'opacity-50', className)}
      {...(Platform.OS === 'web' && { onKeyDown: handleKeyDown })}
      {...touchableProps}
    />
  );
}
