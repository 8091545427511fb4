import type { SpeechService } from '@/services/speech';

export interface FakeSpeechService extends SpeechService {
  spokenTexts: string[];
}

/** Has a voice for every language, and speaks until it is stopped. */
export function createFakeSpeechService(): FakeSpeechService {
  const spokenTexts: string[] = [];
  let endSpeech: (() => void) | undefined;
  return {
    spokenTexts,
    findVoice: async (language) => ({ id: language, language }),
    speakText(text) {
      spokenTexts.push(text);
      return new Promise((resolve) => {
        endSpeech = resolve;
      });
    },
    stopSpeech: async () => endSpeech?.(),
  };
}
