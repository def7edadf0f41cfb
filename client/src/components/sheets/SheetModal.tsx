import { type ReactNode, useEffect, useId, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { create } from 'zustand';
import { MaxFontScaleContext } from '../MaxFontScaleContext';
import { SheetStatusContext } from './SheetStatusContext';

/** The sheet that iOS presents. iOS drops a presentation that starts before this one has ended. */
const usePresentedSheetId = create<string | null>(() => null);

function releasePresentation(sheetId: string): void {
  if (usePresentedSheetId.getState() === sheetId) usePresentedSheetId.setState(null);
}

/** The visible sheets, frontmost last. */
const useSheetStack = create<string[]>(() => []);

function useIsCovered(sheetId: string, isVisible: boolean): boolean {
  useEffect(() => {
    if (!isVisible) return;
    useSheetStack.setState((ids) => [...ids, sheetId], true);
    return () => useSheetStack.setState((ids) => ids.filter((id) => id !== sheetId), true);
  }, [sheetId, isVisible]);
  return useSheetStack((ids) => ids.slice(0, -1).includes(sheetId));
}

interface SheetModalProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  onDismissed?: () => void;
  children: ReactNode;
}

/** `Modal` gives a focus trap, Escape and Android's Back, and unlike a portal it keeps context. */
export function SheetModal({
  isOpen,
  title,
  onClose,
  onDismissed,
  children,
}: SheetModalProps): ReactNode {
  const sheetId = useId();
  const isVisible = usePresentedSheetId((id) => isOpen && (id === null || id === sheetId));
  const isCovered = useIsCovered(sheetId, isVisible);
  const [isShown, setIsShown] = useState(false);
  if (isShown && !isVisible) setIsShown(false);
  useEffect(() => () => releasePresentation(sheetId), [sheetId]);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      // In a browser, a covered modal loses its dialog role but stays readable.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={() => onClose()}
      onShow={() => {
        setIsShown(true);
        if (Platform.OS === 'ios') usePresentedSheetId.setState(sheetId);
      }}
      onDismiss={() => {
        releasePresentation(sheetId);
        onDismissed?.();
      }}
    >
      <SheetStatusContext value={isShown ? 'shown' : 'opening'}>
        <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
      </SheetStatusContext>
    </Modal>
  );
}
