import { documentTypeSchema } from '@ghatline/domain/documents/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';

export function DocumentsSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="gap-3">
      <Card padding="rows" className="h-[66px] flex-row items-center gap-3">
        <Skeleton className="h-10 w-10 rounded-xl" />
        <Skeleton className="h-4 w-2/5" />
      </Card>
      {documentTypeSchema.options.map((type) => (
        <Card key={type} className="h-[168px] justify-between">
          <Skeleton className="h-5 w-2/5" />
          <Skeleton className="h-4 w-3/5" />
          <View className="flex-row items-end justify-between">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-12 w-24 rounded-xl" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
