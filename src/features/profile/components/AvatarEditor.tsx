import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { choosePhoto, uploadTemporaryFile } from '#features/media';
import {
  Avatar,
  showErrorToast,
  Spinner,
  Text,
  Touchable,
  type SheetAction,
} from '#shared/components';
import type { PickedMedia } from '#shared/device';
import { useCurrentUser } from '#shared/session';
import { saveProfile } from '../services/saveProfile';

async function saveAvatar(photo: PickedMedia | null): Promise<void> {
  const media = photo && (await uploadTemporaryFile(photo, 'avatar'));
  await saveProfile({ avatarMediaId: media?.id ?? null });
}

/** A chosen photo is saved at once, independently of the form. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation('profile');
  const user = useCurrentUser();
  const {
    mutate,
    isPending,
    variables: photo,
  } = useMutation({ mutationFn: saveAvatar, onError: showErrorToast });
  const avatarUrl = isPending && photo ? photo.uri : user.avatarUrl;
  const removeAction: SheetAction = {
    label: t('photo.remove'),
    icon: 'trash-outline',
    isDestructive: true,
    onPress: () => mutate(null),
  };

  return (
    <Touchable
      aria-busy={isPending}
      disabled={isPending}
      className="items-center gap-3 self-center"
      onPress={() => choosePhoto(mutate, user.avatarUrl ? [removeAction] : [])}
    >
      <View>
        <Avatar user={{ ...user, avatarUrl }} size={104} />
        {isPending && (
          <View
            aria-hidden
            className="absolute inset-0 items-center justify-center rounded-full bg-scrim"
          >
            <Spinner />
          </View>
        )}
      </View>
      <Text variant="label" color="accent">
        {t(isPending ? 'photo.saving' : 'photo.change')}
      </Text>
    </Touchable>
  );
}
