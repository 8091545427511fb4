import { useImperativeHandle, useRef } from 'react';

import type { AudioService, RecorderProps } from '@/services/audio';

function SilentRecorder({ ref }: RecorderProps): null {
  const startTime = useRef(0);
  const getDurationMs = (): number => Date.now() - startTime.current;
  useImperativeHandle(ref, () => ({
    async startRecording() {
      startTime.current = Date.now();
    },
    getDurationMs,
    stopRecording: async () => ({
      kind: 'audio',
      uri: 'file:///recording.m4a',
      fileName: 'audio.m4a',
      bytes: 4000,
      durationMs: getDurationMs(),
    }),
  }));
  return null;
}

/** Keeps time and state, but records and plays no sound. */
export function createFakeAudioService(): AudioService {
  return {
    requestMicrophonePermission: () => Promise.resolve(true),
    createPlayer: (_uri, { onStatus }) => ({
      play: () => onStatus({ isPlaying: true, positionMs: 0 }),
      pause: () => onStatus({ isPlaying: false, positionMs: 0 }),
      seekTo: (positionMs) => onStatus({ isPlaying: true, positionMs }),
      release: () => undefined,
    }),
    Recorder: SilentRecorder,
  };
}
