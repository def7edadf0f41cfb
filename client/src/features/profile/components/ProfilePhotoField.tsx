import Camera from 'lucide-react-native/icons/camera';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { showRequestError, useApiMutation } from '../../../api/useApiMutation';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { pickPhoto } from '../../../platform/pickPhoto';
import { setCurrentUser, useCurrentUser } from '../../../session/sessionStore';

const PHOTO_SIZE = 72;

/** Saves a photo as soon as it is picked. `name` is the typed name, for the initials. */
export function ProfilePhotoField({ name }: { name: string }): ReactNode {
  const { id, photoUrl } = useCurrentUser();
  const upload = useApiMutation('setProfilePhoto', {
    successText: 'Photo saved',
    onSuccess: setCurrentUser,
  });
  const deletion = useApiMutation('deleteProfilePhoto', {
    successText: 'Photo removed',
    onSuccess: setCurrentUser,
  });

  async function choosePhoto(): Promise<void> {
    const photo = await pickPhoto({ isSquare: true });
    if (photo) upload.mutate({ file: photo.bytes });
  }

  return (
    <View className="flex-row items-center gap-4">
      {photoUrl || name.trim() ? (
        <Avatar id={id} name={name} photoUrl={photoUrl} size={PHOTO_SIZE} />
      ) : (
        <IconTile icon={UserRound} size={PHOTO_SIZE} isRound />
      )}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-4">
        <Button
          label={photoUrl ? 'Change' : 'Add a photo'}
          accessibilityLabel={photoUrl ? 'Change photo' : undefined}
          icon={Camera}
          variant="outline"
          size="medium"
          className="max-w-full"
          isLoading={upload.isPending}
          onPress={() => void choosePhoto().catch(showRequestError)}
        />
        {photoUrl && (
          <Button
            label="Remove"
            accessibilityLabel="Remove photo"
            variant="text"
            size="medium"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate({})}
          />
        )}
      </View>
    </View>
  );
}
