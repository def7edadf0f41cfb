import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Up to two buttons of equal width, which stack when a label needs more than half of the row. */
export function ButtonRow({ children }: { children: ReactElement[] }): ReactNode {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.map(children, (button) => (
        <View className="min-w-[50%] max-w-full grow p-1.5">{button}</View>
      ))}
    </View>
  );
}
