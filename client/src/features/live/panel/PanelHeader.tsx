import { type ReactNode, useMemo } from 'react';
import { PanResponder, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';

const SWIPE_DISTANCE = 12;

interface PanelHeaderProps {
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
  children: ReactNode;
}

/** A swipe opens or closes the panel, and a tap anywhere on the header closes it. */
export function PanelHeader({
  isExpanded,
  onExpandedChange,
  children,
}: PanelHeaderProps): ReactNode {
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_event, { dy }) => Math.abs(dy) > SWIPE_DISTANCE,
        onPanResponderRelease(_event, { dy }) {
          if (Math.abs(dy) > SWIPE_DISTANCE) onExpandedChange(dy < 0);
        },
      }),
    [onExpandedChange],
  );
  const content = (
    <View className="min-h-14 gap-3 px-4 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-input-border" />
      {children}
    </View>
  );
  return (
    <View {...panHandlers} className="web:touch-none web:select-none">
      {isExpanded ? (
        <Touchable aria-expanded onPress={() => onExpandedChange(false)}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}
