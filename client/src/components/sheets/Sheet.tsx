import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { GestureRoot } from '../layout/GestureRoot';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { SheetStatusContext } from './SheetStatusContext';

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Called on iOS once the sheet's view controller is gone and another can be presented. */
  onDismissed?: () => void;
}

/**
 * `Modal` gives the sheet a focus trap, Escape and Android's Back, and unlike a portal it keeps
 * React context. The sheet hides while another screen covers its own.
 */
export function Sheet({ isOpen, onDismissed, ...panelProps }: SheetProps): ReactElement {
  const isVisible = useIsFocused() && isOpen;
  const [isShown, setIsShown] = useState(false);
  if (isShown && !isVisible) setIsShown(false);

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
      onShow={() => setIsShown(true)}
      onDismiss={onDismissed}
    >
      <GestureRoot>
        {/* The keyboard shrinks the sheet's container, so a plain TextInput works inside it. */}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <SheetStatusContext value={isShown ? 'shown' : 'opening'}>
            <SheetPanel {...panelProps} />
          </SheetStatusContext>
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}
