import type { DocumentPages } from '@ghatline/domain/documents/schemas';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Banner } from '../../../components/Banner';

interface DocumentPageListProps extends DocumentPages {
  title: string;
  zoomFactor: number;
}

export function DocumentPageList({
  pages,
  pageCount,
  title,
  zoomFactor,
}: DocumentPageListProps): ReactNode {
  return (
    <>
      <ScrollView
        horizontal
        tabIndex={0}
        className="grow-0"
        contentContainerStyle={{ width: `${zoomFactor * 100}%` }}
      >
        <View className="flex-1 gap-3">
          {pages.map(({ dataUrl, width, height }, index) => (
            <View key={index} className="overflow-hidden rounded-xl border border-border">
              <Image
                accessible
                accessibilityLabel={`${title}, page ${index + 1} of ${pageCount}`}
                source={{ uri: dataUrl }}
                cachePolicy="none"
                allowDownscaling={false}
                style={{ width: '100%', aspectRatio: width / height }}
              />
            </View>
          ))}
        </View>
      </ScrollView>
      {pageCount > pages.length && (
        <Banner
          tone="neutral"
          message={`These are the first ${pages.length} of ${pageCount} pages. The rest are in DigiLocker.`}
        />
      )}
    </>
  );
}
