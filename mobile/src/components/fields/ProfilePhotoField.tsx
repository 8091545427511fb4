import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useRemoveProfilePhoto, useSetProfilePhoto } from '@/hooks/use-media';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { useCurrentUser } from '@/hooks/use-user';
import type { PickerSource } from '@/services/media-picker';

import { ActionButton } from '../ActionButton';
import { ErrorNotice } from '../ErrorNotice';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { showToast } from '../ui/ToastHost';
import { UserAvatar } from '../UserAvatar';

/** Sets and removes the signed-in user's photo. It saves at once, apart from any form around it. */
export function ProfilePhotoField(): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const pickFiles = useMediaPicker({ type: 'profilePhoto' });
  const setPhoto = useSetProfilePhoto();
  const removePhoto = useRemoveProfilePhoto();
  const buttonProps = {
    isCompact: true,
    variant: 'outline',
    isDisabled: setPhoto.isPending,
  } as const;

  async function choosePhoto(source: PickerSource): Promise<void> {
    const [file] = await pickFiles(source);
    if (file) setPhoto.mutate(file, { onSuccess: () => showToast(t('profilePhoto.saved')) });
  }

  return (
    <Field label={t('profilePhoto.label')}>
      <Row gap="md">
        <UserAvatar user={user} size={80} />
        <Row isFlexible canWrap>
          <Button
            {...buttonProps}
            icon="camera"
            label={t('media.camera')}
            onPress={() => choosePhoto('photoCamera')}
          />
          <Button
            {...buttonProps}
            icon="image"
            label={t('media.gallery')}
            onPress={() => choosePhoto('singlePhoto')}
          />
          {user.photoUrl !== null && (
            <ActionButton
              {...buttonProps}
              icon="trash-2"
              label={t('profilePhoto.remove')}
              mutation={removePhoto}
              confirmation={{
                title: t('profilePhoto.remove'),
                message: t('profilePhoto.removeMessage'),
                confirmLabel: t('profilePhoto.remove'),
                isDestructive: true,
              }}
            />
          )}
        </Row>
      </Row>
      {setPhoto.isPending && <ActivityIndicator aria-label={t('common.loading')} />}
      <ErrorNotice error={setPhoto.error} />
    </Field>
  );
}
