import { buildLogoSvg } from '@ghatline/domain/common/artwork';
import { type ReactNode, useId } from 'react';
import { SvgXml } from 'react-native-svg';

export function Logo({ size = 40 }: { size?: number }): ReactNode {
  return <SvgXml aria-hidden xml={buildLogoSvg(useId())} width={size} height={size} />;
}
