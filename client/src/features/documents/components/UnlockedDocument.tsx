import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactNode, useEffect, useState } from 'react';
import { useApiQuery } from '../../../api/useApiQuery';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { Screen } from '../../../components/layout/Screen';
import { useCaptureProtection } from '../../../platform/useCaptureProtection';
import { isReconnectError } from '../core/isReconnectError';
import { DocumentPageList } from './DocumentPageList';

const ZOOM_FACTOR = 2.5;
/** The pages are never written to storage, and leave memory when the viewer closes. */
const UNCACHED_OPTIONS = { gcTime: 0, staleTime: 'static', meta: { isPersisted: false } } as const;

interface UnlockedDocumentProps {
  documentId: string;
  title: string;
}

export function UnlockedDocument({ documentId, title }: UnlockedDocumentProps): ReactNode {
  useCaptureProtection();
  const query = useApiQuery('getDocumentPages', { documentId }, UNCACHED_OPTIONS);
  const queryClient = useQueryClient();
  const [isZoomed, setIsZoomed] = useState(false);

  // The list offers Reconnect once it has refetched.
  useEffect(() => {
    if (!isReconnectError(query.error)) return;
    void queryClient.resetQueries({ queryKey: ['listDocuments'] });
    router.dismissTo('/documents');
  }, [query.error, queryClient]);

  return (
    <Screen
      title={title}
      navigation="close"
      fallbackHref="/documents"
      actions={
        query.data && (
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? 'Zoom out' : 'Zoom in'}
            className="-mr-3"
            onPress={() => setIsZoomed(!isZoomed)}
          />
        )
      }
    >
      <QueryView
        query={query}
        skeleton={
          <SkeletonGroup className="gap-3">
            <Skeleton className="aspect-[8/5] rounded-xl" />
            <Skeleton className="aspect-[8/5] rounded-xl" />
          </SkeletonGroup>
        }
      >
        {(documentPages) => (
          <>
            <DocumentPageList
              {...documentPages}
              title={title}
              zoomFactor={isZoomed ? ZOOM_FACTOR : 1}
            />
            <IconText icon={Lock}>Never saved. Closes when you leave the app.</IconText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
