import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { joinClassNames } from '../theme/classNames';

/** The base of every control: a role and pressed feedback. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactNode {
  return (
    <Pressable
      role="button"
      className={joinClassNames('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
