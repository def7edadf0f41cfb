import { ApiError } from '@ghatline/domain/contract/errors';
import { MAX_GPX_BYTES } from '@ghatline/domain/maps/routeSchemas';
import { useMutation } from '@tanstack/react-query';
import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { describeError } from '../../../api/describeError';
import { showRequestError } from '../../../api/useApiMutation';
import { showToast } from '../../../components/feedback/toastStore';
import { readFileBytes } from '../../../platform/readFileBytes';
import { usePorts } from '../../../ports/Ports';
import type { DraftSectionProps } from './useRideDraft';

interface GpxImport {
  pickFile: () => void;
  isImporting: boolean;
  errorText: string | null;
  clearError: () => void;
}

export function useGpxImport({ draft, onChange }: Omit<DraftSectionProps, 'errors'>): GpxImport {
  const { apiClient } = usePorts();
  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn({ uri, size = 0 }: DocumentPickerAsset) {
      if (size > MAX_GPX_BYTES) {
        throw new ApiError('PAYLOAD_TOO_LARGE', `file size ${size} exceeds ${MAX_GPX_BYTES} bytes`);
      }
      return apiClient.importGpx({ file: await readFileBytes(uri) });
    },
    onSuccess({ name, waypoints, routePolyline }) {
      const { title, routePlan } = draft;
      onChange({ title: title ?? name, routePlan: { waypoints, routePolyline } });
      showToast('Route imported', {
        action: { label: 'Undo', onPress: () => onChange({ title, routePlan }) },
      });
    },
  });

  async function pickFile(): Promise<void> {
    // Chat apps and file managers label GPX files with many MIME types, so any file is offered.
    const { assets } = await getDocumentAsync({ base64: false });
    if (assets?.[0]) mutate(assets[0]);
  }

  return {
    pickFile: () => void pickFile().catch(showRequestError),
    isImporting: isPending,
    errorText: error && describeError(error),
    clearError: () => error && reset(),
  };
}
