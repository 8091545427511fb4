import * as Speech from 'expo-speech';

import type { Language } from '@/api/schema';

import { enableSilentModePlayback } from './audio';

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

/** Android drops an utterance above `maxSpeechInputLength` without calling any callback. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let index = 0; index < text.length; index += Speech.maxSpeechInputLength) {
    chunks.push(text.slice(index, index + Speech.maxSpeechInputLength));
  }
  return chunks;
}

function enqueueUtterance(text: string, voice: Voice): Promise<void> {
  return new Promise((resolve, reject) =>
    Speech.speak(text, {
      language: voice.language,
      voice: voice.id,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    }),
  );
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
  async speakText(text, voice) {
    await enableSilentModePlayback();
    await Promise.all(splitText(text).map((chunk) => enqueueUtterance(chunk, voice)));
  },
  stopSpeech: () => Speech.stop(),
};
