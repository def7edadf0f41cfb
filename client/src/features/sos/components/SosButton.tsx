import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { joinClassNames } from '../../../theme/classNames';
import { HoldTouchable } from '../countdown/HoldTouchable';
import { type OwnAlert, useSosStore } from '../sending/sosStore';

interface SosButtonProps {
  /** Adds a caption, for a button that has the screen's width. */
  isWide?: boolean;
  className?: string;
}

function getCaption(ownAlert: OwnAlert | null): string {
  if (!ownAlert) return 'Alert riders and contacts';
  return ownAlert.isDelivered ? 'Your alert is active' : 'Waiting to send';
}

/** A tap opens the SOS screen, and holding runs the countdown in place. */
export function SosButton({ isWide = false, className }: SosButtonProps): ReactNode {
  const caption = useSosStore(({ ownAlert }) => getCaption(ownAlert));
  const hasAlert = useSosStore(({ ownAlert }) => ownAlert !== null);
  return (
    <HoldTouchable
      onPress={() => router.navigate('/sos')}
      className={joinClassNames(
        'flex-row items-center justify-center bg-danger px-4',
        isWide ? 'min-h-16 gap-3 rounded-2xl' : 'min-h-14 gap-2 rounded-xl',
        className,
      )}
    >
      <Icon icon={Siren} size={24} color="white" />
      <Text variant={isWide ? 'title' : 'heading'} color="white" maxFontSizeMultiplier={1.2}>
        {hasAlert && !isWide ? 'SOS on' : 'SOS'}
      </Text>
      {isWide && (
        <>
          <Text
            variant="smallLabel"
            color="white"
            maxFontSizeMultiplier={1.2}
            className="flex-1 text-right"
          >
            {caption}
          </Text>
          <Icon icon={ChevronRight} color="white" />
        </>
      )}
    </HoldTouchable>
  );
}
