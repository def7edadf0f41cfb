import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';
import { GestureRoot } from '../layout/GestureRoot';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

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
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isOpen && isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
      onDismiss={onDismissed}
    >
      <GestureRoot>
        {/* The keyboard shrinks the sheet's container, so a plain TextInput works inside it. */}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureRoot>
    </Modal>
  );
}
