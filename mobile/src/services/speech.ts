import * as Speech from 'expo-speech';

import type { Language } from '@/api/schema';

export interface Voice {
  id: string;
  language: Language;
}

export interface SpeechService {
  findVoice: (language: Language) => Promise<Voice | null>;
  /** Resolves when the speech ends or is stopped. */
  speakText: (text: string, voice: Voice) => Promise<void>;
  stopSpeech: () => Promise<void>;
}

export const speechService: SpeechService = {
  async findVoice(language) {
    const voices = (await Speech.getAvailableVoicesAsync()).filter(
      (voice) => voice.language.split(/[-_]/)[0] === language,
    );
    const indianVoices = voices.filter((voice) => voice.language.endsWith('IN'));
    // Android also lists voices that need a connection, and marks them only in their names.
    const voice =
      [...indianVoices, ...voices].find(({ identifier }) => !identifier.includes('network')) ??
      voices[0];
    return voice ? { id: voice.identifier, language } : null;
  },
  speakText: (text, voice) =>
    new Promise((resolve, reject) =>
      Speech.speak(text, {
        language: voice.language,
        voice: voice.id,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      }),
    ),
  stopSpeech: () => Speech.stop(),
};
