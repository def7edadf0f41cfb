import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { FullScreenRouteMap } from './FullScreenRouteMap';
import { RouteMap, type RouteMapProps } from './RouteMap';

const COVERED_CORNERS = { bottomRight: { width: 38, height: 38 } };

interface ExpandableRouteMapProps extends Omit<RouteMapProps, 'isInteractive' | 'coveredCorners'> {
  title: string;
}

/** A still map that opens full screen on a tap. */
export function ExpandableRouteMap({
  title,
  padding,
  className,
  ...routeProps
}: ExpandableRouteMapProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className={className}>
      <RouteMap
        {...routeProps}
        padding={padding}
        coveredCorners={COVERED_CORNERS}
        className="flex-1"
      />
      <Touchable
        accessibilityLabel="Open the map full screen"
        className="absolute inset-0 items-end justify-end p-2"
        onPress={() => setIsOpen(true)}
      >
        <View className="rounded-lg border border-border bg-surface p-1.5">
          <Icon icon={Maximize2} size={16} />
        </View>
      </Touchable>
      <FullScreenRouteMap
        {...routeProps}
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </View>
  );
}
