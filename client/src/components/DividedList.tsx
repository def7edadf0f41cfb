import { Children, Fragment, isValidElement, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Divider } from './Divider';

/** The remaining rows follow in a background render, so that a long list opens promptly. */
const INITIAL_ROW_COUNT = 6;

export function DividedList({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  const rowCount = useDeferredValue(
    Infinity,
    rows.length > INITIAL_ROW_COUNT ? INITIAL_ROW_COUNT : undefined,
  );
  return (
    <View>
      {rows.slice(0, rowCount).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
