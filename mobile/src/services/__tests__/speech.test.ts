import { speak } from 'expo-speech';

import { enableSilentModePlayback } from '../audio';
import { speechService } from '../speech';

jest.mock('../audio', () => ({ enableSilentModePlayback: jest.fn() }));
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4,
  speak: jest.fn((_text, { onDone }) => onDone()),
}));

const VOICE = { id: 'voice', language: 'en' } as const;

beforeEach(() => jest.clearAllMocks());

it("speaks a text above the engine's limit in chunks", async () => {
  await speechService.speakText('0123456789', VOICE);

  expect(jest.mocked(speak).mock.calls.map(([text]) => text)).toEqual(['0123', '4567', '89']);
});

it('enables playback in silent mode', async () => {
  await speechService.speakText('Hi', VOICE);

  expect(enableSilentModePlayback).toHaveBeenCalledTimes(1);
});
