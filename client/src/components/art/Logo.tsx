import { buildLogoSvg } from '@ghatline/domain/common/artwork';
import { type ReactElement, useId } from 'react';
import { SvgXml } from 'react-native-svg';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  return <SvgXml aria-hidden xml={buildLogoSvg(useId())} width={size} height={size} />;
}
