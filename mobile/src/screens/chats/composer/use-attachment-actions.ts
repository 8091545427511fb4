import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { Location } from '@/api/schema';
import type { PinPickerModal } from '@/components/map/PinPickerModal';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { showToast } from '@/components/ui/ToastHost';
import { useCurrentLocation } from '@/hooks/use-current-location';
import { useMediaPicker } from '@/hooks/use-media-picker';
import { useSendMessage } from '@/hooks/use-messages';
import { usePermissionExplanation } from '@/hooks/use-permission-explanation';
import { useCurrentUser } from '@/hooks/use-user';
import { useServices } from '@/providers/services-context';
import type { PickerSource } from '@/services/media-picker';

export type AttachmentSource = PickerSource | 'location' | 'map';

interface AttachmentActions {
  attachContent: (source: AttachmentSource) => Promise<void>;
  isLocating: boolean;
  /** The props of the pin picker, while it is open. */
  pinPicker: ComponentProps<typeof PinPickerModal> | null;
}

export function useAttachmentActions(conversationId: string): AttachmentActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const explainPermission = usePermissionExplanation();
  const { requestPermission } = useServices().location;
  const currentLocation = useCurrentLocation();
  const pickFiles = useMediaPicker({ type: 'message', conversationId });
  const sendMessage = useSendMessage(conversationId);
  const homeLocation = useCurrentUser().location;
  const [isPickingPin, setIsPickingPin] = useState(false);

  function sendPin(location: Location): void {
    setIsPickingPin(false);
    void sendMessage({ type: 'location', location });
  }

  async function shareLocation(): Promise<void> {
    // Asked first, because iOS cannot show the explanation while the confirmation is closing.
    if (!(await requestPermission())) return explainPermission('location');
    const isConfirmed = await confirm({
      title: t('shareLocation.title'),
      message: t('shareLocation.message'),
      confirmLabel: t('shareLocation.confirm'),
    });
    if (!isConfirmed) return;
    const { location, failure } = await currentLocation.mutateAsync();
    if (location) await sendMessage({ type: 'location', location });
    else if (failure === 'outsideIndia') showToast(t('shareLocation.outsideIndia'), 'error');
    else showToast(t('shareLocation.unavailable'), 'error');
  }

  async function attachContent(source: AttachmentSource): Promise<void> {
    if (source === 'location') return shareLocation();
    if (source === 'map') return setIsPickingPin(true);
    const files = await pickFiles(source);
    if (files.length > 0) navigation.navigate('AttachmentPreview', { conversationId, files });
  }

  return {
    attachContent,
    isLocating: currentLocation.isPending,
    pinPicker: isPickingPin
      ? { initialLocation: homeLocation, onConfirm: sendPin, onClose: () => setIsPickingPin(false) }
      : null,
  };
}
