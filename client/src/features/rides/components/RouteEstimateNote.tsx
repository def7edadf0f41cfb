import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { IconText } from '../../../components/IconText';

/** Coarse lines cut the bends, and a rider in Ladakh plans fuel by the distance. */
export function RouteEstimateNote(): ReactNode {
  return <IconText icon={Info}>A rough route. Hill roads can be much longer.</IconText>;
}
