import { buildCoverSvg } from '@ghatline/domain/common/artwork';
import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface ClubCoverProps {
  clubId: string;
  /** False where text or a control lies over the sky. */
  hasSun?: boolean;
}

/** Fills its parent. */
export const ClubCover = memo(function ClubCover({ clubId, hasSun }: ClubCoverProps): ReactNode {
  const gradientId = useId();
  return (
    <View aria-hidden className="absolute inset-0">
      <SvgXml xml={buildCoverSvg(clubId, { gradientId, hasSun })} width="100%" height="100%" />
    </View>
  );
});
