import type { DocumentSummary } from '@ghatline/domain/documents/schemas';
import { router } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { MaxFontScaleContext } from '../../../components/MaxFontScaleContext';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { DocumentFace } from './DocumentFace';
import { DOCUMENT_TYPES } from './documentTypes';

export function DocumentCard({ document }: { document: DocumentSummary }): ReactNode {
  const { id, type, name, issuer, numberSuffix } = document;
  const { title } = DOCUMENT_TYPES[type];
  return (
    <Touchable
      aria-label={`View ${title}, number ending ${numberSuffix}`}
      className="rounded-2xl"
      onPress={() => router.navigate(`/documents/${id}?type=${type}`)}
    >
      <DocumentFace type={type}>
        <MaxFontScaleContext value={1.5}>
          <Text variant="subheading" weight="medium" color="white" className="my-5 tracking-[2px]">
            •••• •••• {numberSuffix}
          </Text>
          <View className="flex-row flex-wrap items-end justify-end gap-4">
            <View className="min-w-[55%] flex-1">
              <Text variant="caption" color="white">
                {issuer ? 'Issued by' : 'In your locker as'}
              </Text>
              <Text variant="smallLabel" color="white" numberOfLines={3}>
                {issuer || name}
              </Text>
            </View>
            <View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-white px-4">
              <Icon icon={FingerprintPattern} color="ink" />
              <Text variant="smallLabel" color="ink">
                View
              </Text>
            </View>
          </View>
        </MaxFontScaleContext>
      </DocumentFace>
    </Touchable>
  );
}
