import { documentTypeSchema } from '@ghatline/domain/documents/schemas';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../../components/feedback/Skeleton';

export function DocumentsSkeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      <Skeleton className="h-[66px] rounded-2xl" />
      {documentTypeSchema.options.map((type) => (
        <Skeleton key={type} className="h-[168px] rounded-2xl" />
      ))}
    </View>
  );
}
