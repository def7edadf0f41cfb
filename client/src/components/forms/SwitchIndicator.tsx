import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, View } from 'react-native';

const THUMB_TRAVEL = 20;

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const toValue = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    Animated.timing(translateX, {
      toValue,
      duration: 150,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [translateX, toValue]);

  return (
    <View
      className={`h-8 w-[52px] items-start rounded-full p-1 ${isOn ? 'bg-primary' : 'bg-input-border'}`}
    >
      <Animated.View style={{ transform: [{ translateX }] }}>
        <View className={`h-6 w-6 rounded-full ${isOn ? 'bg-on-primary' : 'bg-white'}`} />
      </Animated.View>
    </View>
  );
}
