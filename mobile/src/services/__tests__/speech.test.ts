import { speak } from 'expo-speech';

import { speechService } from '../speech';

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4,
  speak: jest.fn((_text, { onDone }) => onDone()),
}));

it("speaks a text above the engine's limit in chunks", async () => {
  await speechService.speakText('0123456789', { id: 'voice', language: 'en' });

  expect(jest.mocked(speak).mock.calls.map(([text]) => text)).toEqual(['0123', '4567', '89']);
});
