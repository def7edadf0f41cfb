import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { joinClassNames } from '../theme/classNames';

/** The base of every control: a role and pressed feedback. */
export function Touchable({ className, ...pressableProps }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={joinClassNames('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
