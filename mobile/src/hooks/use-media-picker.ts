import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect } from 'react';

import { showErrorToast } from '@/components/show-error-toast';
import { showToast } from '@/components/ui/ToastHost';
import { MAX_MEGABYTES } from '@/lib/chat-limits';
import { isOversized, type LocalFile } from '@/lib/media';
import { useServices } from '@/providers/services-context';
import type { FileService } from '@/services/files';
import type { PickerSource } from '@/services/media-picker';
import { useChatStore, type PickerTarget } from '@/stores/chat';

import { useExclusiveAction } from './use-exclusive-action';
import { useSetProfilePhoto } from './use-media';
import { usePermissionExplanation } from './use-permission-explanation';

/** Returns the picked files that are within the size limits. A toast explains any other result. */
async function acceptFiles(
  result: Promise<LocalFile[]>,
  fileService: FileService,
): Promise<LocalFile[]> {
  try {
    const files = await result;
    for (const { kind, uri } of files.filter(isOversized)) {
      showToast(t('media.tooLarge', { maxMegabytes: MAX_MEGABYTES[kind] }), 'error');
      fileService.deleteFile(uri);
    }
    return files.filter((file) => !isOversized(file));
  } catch {
    showToast(t('media.pickerError'), 'error');
    return [];
  } finally {
    useChatStore.setState({ pickerTarget: null });
  }
}

export function useMediaPicker(
  target: PickerTarget,
): (source: PickerSource) => Promise<LocalFile[]> {
  const { mediaPicker, files } = useServices();
  const explainPermission = usePermissionExplanation();
  const { runAction } = useExclusiveAction();

  async function pickFiles(source: PickerSource): Promise<LocalFile[]> {
    const needsCamera = source === 'photoCamera' || source === 'videoCamera';
    if (needsCamera && !(await mediaPicker.requestCameraPermission())) {
      await explainPermission('camera');
      return [];
    }
    useChatStore.setState({ pickerTarget: target });
    return acceptFiles(mediaPicker.pickFiles(source), files);
  }

  // A second call would clear `pickerTarget` while the first picker is still open.
  return async (source) => (await runAction(() => pickFiles(source))) ?? [];
}

/** Continues with the picker's result if Android ended the app while the picker was open. */
export function usePickerRecovery(): void {
  const { mediaPicker, files: fileService } = useServices();
  const navigation = useNavigation();
  const { mutate: setProfilePhoto } = useSetProfilePhoto();

  useEffect(() => {
    async function recoverFiles(target: PickerTarget): Promise<void> {
      const files = await acceptFiles(mediaPicker.recoverFiles(), fileService);
      if (!files[0]) return;
      if (target.type === 'profilePhoto')
        return setProfilePhoto(files[0], { onError: showErrorToast });
      const { conversationId } = target;
      navigation.navigate('Chat', { conversationId });
      navigation.navigate('AttachmentPreview', { conversationId, files });
    }

    const { pickerTarget } = useChatStore.getState();
    if (pickerTarget) void recoverFiles(pickerTarget);
  }, [fileService, mediaPicker, navigation, setProfilePhoto]);
}
