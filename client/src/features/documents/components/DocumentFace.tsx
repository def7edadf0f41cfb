import type { DocumentType } from '@ghatline/domain/documents/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useThemeColor } from '../../../theme/useThemeColor';
import { DOCUMENT_TYPES } from './documentTypes';

interface DocumentFaceProps {
  type: DocumentType;
  maxFontScale?: number;
  children: ReactNode;
}

export function DocumentFace({ type, maxFontScale, children }: DocumentFaceProps): ReactNode {
  const { title, icon, color } = DOCUMENT_TYPES[type];
  const ridgeColor = useThemeColor('ink');
  return (
    <View className={`overflow-hidden rounded-2xl p-4 bg-${color}`}>
      <View aria-hidden className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="none">
          <G fill={ridgeColor} fillOpacity={0.2}>
            <Path d="M0 128 44 116 84 128 160 110 222 88 266 104 318 78 360 96V180H0Z" />
            <Path d="M0 160 52 146 104 160 176 132 250 152 310 140 360 150V180H0Z" />
          </G>
        </Svg>
      </View>
      <View className="flex-row items-center justify-between gap-3">
        <Text
          variant="subheading"
          weight="bold"
          color="white"
          maxFontSizeMultiplier={maxFontScale}
          className="shrink"
        >
          {title}
        </Text>
        <Icon icon={icon} size={24} color="white" />
      </View>
      {children}
    </View>
  );
}
