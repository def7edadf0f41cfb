import { documentTypeSchema } from '@ghatline/domain/documents/schemas';
import { useLocalSearchParams } from 'expo-router';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { DOCUMENT_TYPES } from '../components/documentTypes';
import { UnlockedDocument } from '../components/UnlockedDocument';
import { useDocumentLock } from '../hooks/useDocumentLock';

const CONTENT_BY_STATUS = {
  locked: {
    icon: FingerprintPattern,
    title: 'Locked',
    message: 'Use your fingerprint or PIN to open it.',
  },
  noLock: {
    icon: LockOpen,
    title: 'Set a screen lock first',
    message:
      'It keeps your documents private. Add a PIN, pattern or fingerprint in your phone’s settings, then try again.',
  },
  unsupported: {
    icon: Smartphone,
    title: 'Documents open in the phone app',
    message:
      'A browser can’t ask for your fingerprint or PIN. Open Ghatline on your phone to see this one.',
  },
};

export function DocumentViewerScreen(): ReactNode {
  const parameters = useLocalSearchParams<{ id: string; type?: string }>();
  const type = documentTypeSchema.safeParse(parameters.type).data;
  const title = type ? DOCUMENT_TYPES[type].title : 'Document';
  const status = useDocumentLock(`Unlock to see your ${title.toLowerCase()}`);

  if (status === 'authenticated')
    return <UnlockedDocument documentId={parameters.id} title={title} />;
  return (
    <Screen title={title} navigation="close" fallbackHref="/documents">
      <EmptyState {...CONTENT_BY_STATUS[status]} />
    </Screen>
  );
}
