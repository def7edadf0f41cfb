import { THUMBNAIL_DIMENSIONS } from '@ghatline/domain/maps/baseMapEndpoints';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { RowSkeleton } from '../../../components/feedback/ListSkeleton';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

function RideCardSkeleton(): ReactNode {
  const { width, height } = THUMBNAIL_DIMENSIONS.wide;
  return (
    <Card padding="none">
      <View style={{ aspectRatio: width / height }}>
        <Skeleton className="flex-1 rounded-none" />
      </View>
      <View className="gap-4 p-4">
        <View className="flex-row items-center justify-between">
          <Skeleton className="h-5 w-3/5" />
          <Skeleton className="h-6 w-16 rounded-full" />
        </View>
        {[0, 1].map((rowIndex) => (
          <View key={rowIndex} className="flex-row gap-6">
            <Skeleton className="h-3 w-1/2" />
            <Skeleton className="h-3 w-1/3" />
          </View>
        ))}
        <Skeleton className="h-8 w-36 rounded-full" />
      </View>
    </Card>
  );
}

/** Day headings that each have one ride: a row in the history, and otherwise a card. */
export function RideListSkeleton({ isHistory }: { isHistory: boolean }): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: isHistory ? 4 : 2 }, (_, index) => (
        <Fragment key={index}>
          <Skeleton className="mt-2 h-4 w-28" />
          {isHistory ? (
            <Card padding="none" className="px-3 py-0.5">
              <RowSkeleton leading="thumbnail" />
            </Card>
          ) : (
            <RideCardSkeleton />
          )}
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}
