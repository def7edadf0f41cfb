import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { showRequestError } from '../../../api/useApiMutation';
import { ClubCover } from '../../../components/art/ClubCover';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Emblem } from '../../../components/Emblem';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { pickPhoto } from '../../../platform/pickPhoto';
import type { ClubFormValues } from '../core/clubForm';

const EMBLEM_SIZE = 64;

interface EmblemFieldProps {
  clubId: string;
  control: Control<ClubFormValues>;
}

/** Previews the club's cover and emblem as the name is typed. */
export function EmblemField({ clubId, control }: EmblemFieldProps): ReactNode {
  const name = useWatch({ control, name: 'name' });
  const { field } = useController({ control, name: 'emblem' });

  async function chooseEmblem(): Promise<void> {
    const photo = await pickPhoto({ isSquare: true });
    if (photo) field.onChange(photo);
  }

  return (
    <Card padding="compact" className="h-28 flex-row items-end gap-2 sm:h-40">
      <ClubCover clubId={clubId} hasSun={false} />
      <View className="mr-auto rounded-3xl bg-background p-1">
        {field.value || name.trim() ? (
          <Emblem id={clubId} name={name} photoUrl={field.value?.uri} size={EMBLEM_SIZE} />
        ) : (
          <IconTile icon={Users} size={EMBLEM_SIZE} />
        )}
      </View>
      {field.value && (
        <IconButton
          icon={Trash}
          label="Remove emblem"
          variant="round"
          onPress={() => field.onChange(null)}
        />
      )}
      <Button
        label={field.value ? 'Change' : 'Add emblem'}
        accessibilityLabel={field.value ? 'Change emblem' : undefined}
        icon={Camera}
        variant="neutral"
        size="medium"
        className="shrink"
        onPress={() => void chooseEmblem().catch(showRequestError)}
      />
    </Card>
  );
}
