import {
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useImperativeHandle, type ComponentType, type Ref } from 'react';

import type { LocalFile } from '@/lib/media';

import { describeFile } from './media-picker';

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

export interface PlaybackListeners {
  onStatus: (status: PlaybackStatus) => void;
  onEnd: (hasFailed: boolean) => void;
}

export interface Player {
  play: () => void;
  pause: () => void;
  seekTo: (positionMs: number) => void;
  release: () => void;
}

export interface RecorderHandle {
  startRecording: () => Promise<void>;
  getDurationMs: () => number;
  stopRecording: () => Promise<LocalFile>;
}

export interface RecorderProps {
  ref: Ref<RecorderHandle>;
}

export interface AudioService {
  requestMicrophonePermission: () => Promise<boolean>;
  createPlayer: (uri: string, listeners: PlaybackListeners) => Player;
  /** Renders nothing. Unmounting it releases the microphone. */
  Recorder: ComponentType<RecorderProps>;
}

// Mono AAC, which both platforms play. A minute takes 240 KB.
const VOICE_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 22_050,
  numberOfChannels: 1,
  bitRate: 32_000,
};

let isRecordingMode = false;

function setRecordingMode(allowsRecording: boolean): Promise<void> {
  isRecordingMode = allowsRecording;
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

/** By default, the iPhone's silent switch mutes the app. */
export function enableSilentModePlayback(): Promise<void> {
  // Leaving the recording mode would stop a recording on iOS.
  return setRecordingMode(isRecordingMode);
}

function Recorder({ ref }: RecorderProps): null {
  const recorder = useAudioRecorder(VOICE_OPTIONS);
  // The recorder pauses when the screen turns off.
  useKeepAwake();
  useEffect(() => () => void setRecordingMode(false), []);
  useImperativeHandle(ref, () => ({
    async startRecording() {
      await setRecordingMode(true);
      await recorder.prepareToRecordAsync();
      recorder.record();
    },
    getDurationMs: () => recorder.getStatus().durationMillis,
    async stopRecording() {
      const durationMs = recorder.getStatus().durationMillis;
      await recorder.stop();
      if (!recorder.uri) throw new Error('The recorder has no output file');
      return { ...describeFile('audio', recorder.uri), durationMs };
    },
  }));
  return null;
}

function createPlayer(uri: string, { onStatus, onEnd }: PlaybackListeners): Player {
  void enableSilentModePlayback();
  const player = createAudioPlayer(uri, { updateInterval: 200 });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.didJustFinish || status.error) onEnd(Boolean(status.error));
    else onStatus({ isPlaying: status.playing, positionMs: status.currentTime * 1000 });
  });
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => void player.seekTo(positionMs / 1000),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const audioService: AudioService = {
  async requestMicrophonePermission() {
    return (await requestRecordingPermissionsAsync()).granted;
  },
  createPlayer,
  Recorder,
};
