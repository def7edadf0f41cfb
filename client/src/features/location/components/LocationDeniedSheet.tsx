import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';

interface LocationDeniedSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** A sentence on what the location is needed for. */
  reason: string;
  /** A page cannot open the browser's settings, so there the sheet offers another attempt. */
  onRetry: () => void;
}

export function LocationDeniedSheet({
  reason,
  onRetry,
  ...sheetProps
}: LocationDeniedSheetProps): ReactNode {
  const isBrowser = Platform.OS === 'web';
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Allow location"
      message={`${reason} Allow it for Ghatline in your ${isBrowser ? 'browser’s site' : 'phone’s'} settings.`}
      confirmLabel={isBrowser ? 'Try again' : 'Open Settings'}
      cancelLabel="Not now"
      isDestructive={false}
      onConfirm={() => {
        sheetProps.onClose();
        if (isBrowser) onRetry();
        else void Linking.openSettings();
      }}
    />
  );
}
