import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { GestureRoot } from '../layout/GestureRoot';
import { MaxFontScaleContext } from '../MaxFontScaleContext';
import { SheetModal } from './SheetModal';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useSheetPresentation } from './useSheetPresentation';

/** Keeps the content's text smaller than the sheet's title. */
const MAX_FONT_SCALE = 1.5;

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean;
  /** Called on iOS once the sheet's view controller is gone and another can be presented. */
  onDismissed?: () => void;
}

/** The sheet hides while another screen covers its own. */
export function Sheet({ isOpen, onDismissed, ...panelProps }: SheetProps): ReactNode {
  const isVisible = useIsFocused() && isOpen;
  const presentation = useSheetPresentation();
  const panel = (
    <GestureRoot>
      {/* The keyboard shrinks the sheet's container, so a plain TextInput works inside it. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <MaxFontScaleContext value={MAX_FONT_SCALE}>
          <SheetPanel {...panelProps} />
        </MaxFontScaleContext>
      </KeyboardAvoidingView>
    </GestureRoot>
  );

  if (presentation === 'overlay') {
    return isVisible && <FullWindowOverlay>{panel}</FullWindowOverlay>;
  }
  const { title, onClose } = panelProps;
  return (
    <SheetModal isOpen={isVisible} title={title} onClose={onClose} onDismissed={onDismissed}>
      {panel}
    </SheetModal>
  );
}
