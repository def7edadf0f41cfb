import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

const THUMB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={`h-8 w-[52px] items-start rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-input-border'}`}
    >
      <Animated.View
        style={{
          transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
          transitionProperty: 'transform',
          transitionDuration: 150,
        }}
      >
        <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-white'}`} />
      </Animated.View>
    </View>
  );
}
