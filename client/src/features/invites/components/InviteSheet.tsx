import type { Invite, InviteTarget } from '@ghatline/domain/invites/schemas';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { useApiMutation } from '../../../api/useApiMutation';
import { useApiQuery } from '../../../api/useApiQuery';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { QueryView } from '../../../components/feedback/QueryView';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet';
import { Sheet } from '../../../components/sheets/Sheet';
import { copyText } from '../../../platform/copyText';
import { shareText } from '../../../platform/shareText';
import { InviteCode, InviteCodeSkeleton } from './InviteCode';

interface InviteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  target: InviteTarget;
  subtitle: string;
  /** Says who can join with the invitation. */
  note: string;
  canRotate: boolean;
  buildMessage: (invite: Invite) => string;
}

export function InviteSheet({
  isOpen,
  onClose,
  target,
  subtitle,
  note,
  canRotate,
  buildMessage,
}: InviteSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const endpointName = target.kind === 'club' ? 'getClubInvite' : 'getRideInvite';
  const input = target.kind === 'club' ? { clubId: target.id } : { rideId: target.id };
  const query = useApiQuery(endpointName, input, { enabled: isOpen });
  const rotation = useApiMutation(endpointName, {
    successText: 'New invitation ready',
    onSuccess: () => setIsConfirming(false),
  });
  const invite = query.data;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Invite riders"
      subtitle={subtitle}
      footer={
        (invite ?? !query.error) && (
          <ButtonRow>
            <Button
              label="Copy link"
              icon={Copy}
              variant="outline"
              isDisabled={!invite}
              onPress={() => invite && void copyText(invite.url, 'Link copied')}
            />
            <Button
              label="Share"
              icon={Share2}
              isDisabled={!invite}
              onPress={() => invite && void shareText(buildMessage(invite))}
            />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query} skeleton={<InviteCodeSkeleton />}>
        {(loadedInvite) => (
          <InviteCode
            invite={loadedInvite}
            note={note}
            onReset={canRotate ? () => setIsConfirming(true) : undefined}
          />
        )}
      </QueryView>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Reset the invitation?"
        message="The current code, link and QR code stop working. Riders who have joined stay."
        confirmLabel="Reset"
        isLoading={rotation.isPending}
        onConfirm={() => rotation.mutate({ ...input, rotate: true })}
      />
    </Sheet>
  );
}
