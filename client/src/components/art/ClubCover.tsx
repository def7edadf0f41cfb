import { buildCoverSvg } from '@ghatline/domain/common/artwork';
import { memo, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

/** Fills its parent. */
export const ClubCover = memo(function ClubCover({ clubId }: { clubId: string }): ReactNode {
  return (
    <View aria-hidden className="absolute inset-0">
      <SvgXml xml={buildCoverSvg(clubId, useId())} width="100%" height="100%" />
    </View>
  );
});
