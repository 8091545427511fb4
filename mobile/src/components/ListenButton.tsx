import { useFocusEffect } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-context';
import type { Voice } from '@/services/speech';
import { usePreferencesStore } from '@/stores/preferences';

import { showErrorToast } from './show-error-toast';
import { Button } from './ui/Button';

/** Reads `text` aloud. Renders nothing if the phone has no voice for the app's language. */
export function ListenButton({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { speech } = useServices();
  const language = usePreferencesStore((preferences) => preferences.language);
  const { data: voice } = useQuery({
    queryKey: ['voice', language],
    queryFn: () => speech.findVoice(language),
    meta: { isPersisted: false },
  });
  const speaking = useMutation({
    mutationFn: (chosenVoice: Voice) => speech.speakText(text, chosenVoice),
    onError: showErrorToast,
  });

  useFocusEffect(useCallback(() => () => void speech.stopSpeech(), [speech]));

  if (!voice) return null;
  if (speaking.isPending)
    return (
      <Button
        isCompact
        variant="outline"
        icon="square"
        label={t('common.stop')}
        onPress={speech.stopSpeech}
      />
    );
  return (
    <Button
      isCompact
      variant="outline"
      icon="volume-2"
      label={t('listen.start')}
      onPress={() => speaking.mutate(voice)}
    />
  );
}
