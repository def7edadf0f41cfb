import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { IconText } from '../../../components/IconText';
import { useCaptureProtection } from '../../../platform/useCaptureProtection';
import { isReconnectError } from '../core/isReconnectError';
import { DocumentPageList } from './DocumentPageList';

/** The pages are never written to storage, and leave memory when the viewer closes. */
const UNCACHED_OPTIONS = { gcTime: 0, staleTime: 'static', meta: { isPersisted: false } } as const;

interface UnlockedDocumentProps {
  documentId: string;
  title: string;
  zoomFactor: number;
}

export function UnlockedDocument({ documentId, ...listProps }: UnlockedDocumentProps): ReactNode {
  useCaptureProtection();
  const query = useApiQuery('getDocumentPages', { documentId }, UNCACHED_OPTIONS);
  const queryClient = useQueryClient();

  // The list offers Reconnect once it has refetched.
  useEffect(() => {
    if (!isReconnectError(query.error)) return;
    void queryClient.resetQueries({ queryKey: ['listDocuments'] });
    router.dismissTo('/documents');
  }, [query.error, queryClient]);

  return (
    <QueryView
      query={query}
      skeleton={
        <SkeletonGroup className="gap-3">
          <Skeleton className="h-56 rounded-xl" />
          <Skeleton className="h-56 rounded-xl" />
        </SkeletonGroup>
      }
    >
      {(documentPages) => (
        <>
          <DocumentPageList {...documentPages} {...listProps} />
          <IconText icon={Lock}>Never saved. Closes when you leave the app.</IconText>
        </>
      )}
    </QueryView>
  );
}
