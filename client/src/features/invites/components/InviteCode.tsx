import { formatInviteCode } from '@ghatline/domain/invites/inviteCode';
import type { Invite } from '@ghatline/domain/invites/schemas';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { showRequestError } from '../../../api/useApiMutation';
import { Button } from '../../../components/Button';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonGroup } from '../../../components/feedback/SkeletonGroup';
import { IconButton } from '../../../components/IconButton';
import { IconText } from '../../../components/IconText';
import { Text } from '../../../components/Text';
import { copyText } from '../../../platform/copyText';
import { shareFile } from '../../../platform/shareFile';
import { useThemeColor } from '../../../theme/useThemeColor';

const QR_CODE_SIZE = 200;

function shareQrImage(base64Png: string): void {
  const bytes = Uint8Array.from(atob(base64Png), (character) => character.charCodeAt(0));
  shareFile('invitation.png', { contentType: 'image/png', bytes }).catch(showRequestError);
}

interface InviteCodeProps {
  invite: Invite;
  note: string;
  /** Omitted for a rider who may not reset the invitation. */
  onReset?: () => void;
}

export function InviteCode({ invite: { code, url }, note, onReset }: InviteCodeProps): ReactNode {
  const svgRef = useRef<Svg | null>(null);
  // Scanners need dark modules on a light ground, so these do not follow the theme.
  const moduleColor = useThemeColor('ink');
  const backgroundColor = useThemeColor('white');
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="QR code of the invitation"
        className="mt-1 self-center rounded-2xl border border-border bg-white p-2"
      >
        <QRCode
          value={url}
          size={QR_CODE_SIZE}
          quietZone={20}
          color={moduleColor}
          backgroundColor={backgroundColor}
          getRef={(svg: Svg | null) => void (svgRef.current = svg)}
        />
      </View>
      <Text variant="small" color="muted" maxFontSizeMultiplier={1.4} className="text-center">
        Scan to join, or enter this code in Ghatline
      </Text>
      <View className="flex-row items-center rounded-xl border border-border bg-background py-2 pl-12">
        <Text
          selectable
          variant="title"
          maxFontSizeMultiplier={1.2}
          className="flex-1 text-center"
          style={{ letterSpacing: 3 }}
        >
          {formatInviteCode(code)}
        </Text>
        <IconButton
          icon={Copy}
          label="Copy code"
          color="muted"
          onPress={() => void copyText(code, 'Code copied')}
        />
      </View>
      <IconText icon={Lock} variant="caption" className="justify-center">
        {note}
      </IconText>
      <View className="-my-1 flex-row flex-wrap justify-evenly gap-x-3">
        <Button
          label="Share QR code"
          icon={QrCode}
          variant="text"
          onPress={() => svgRef.current?.toDataURL(shareQrImage)}
        />
        {onReset && (
          <Button label="Reset invitation" icon={RefreshCw} variant="text" onPress={onReset} />
        )}
      </View>
    </>
  );
}

export function InviteCodeSkeleton(): ReactNode {
  return (
    <SkeletonGroup className="items-center gap-3 pt-1">
      <Skeleton className="h-[218px] w-[218px] rounded-2xl" />
      <Skeleton className="h-5 w-4/5" />
      <Skeleton className="h-[66px] w-full rounded-xl" />
      <Skeleton className="h-4 w-3/5" />
      <Skeleton className="my-2.5 h-5 w-4/5" />
    </SkeletonGroup>
  );
}
