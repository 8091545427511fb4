import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import { MAX_AUDIO_DURATION_MS } from '@/lib/chat-limits';
import type { LocalFile } from '@/lib/media';
import type { RecorderHandle } from '@/services/audio';

const POLL_INTERVAL_MS = 200;
// A busy phone runs the timer late, and the server refuses a recording above the limit.
const AUTO_STOP_DURATION_MS = MAX_AUDIO_DURATION_MS - 2000;

interface VoiceRecording {
  durationMs: number;
  /** Set once the recording has stopped. */
  file: LocalFile | undefined;
  /** Resolves to undefined, after calling `onError`, if the recorder fails. */
  stopRecording: () => Promise<LocalFile | undefined>;
}

/** Records from mount until `stopRecording`, the duration limit or the screen's loss of focus. */
export function useVoiceRecording(
  recorderRef: RefObject<RecorderHandle | null>,
  onError: () => void,
): VoiceRecording {
  const isFocused = useIsFocused();
  const [durationMs, setDurationMs] = useState(0);
  const [file, setFile] = useState<LocalFile>();
  const result = useRef<Promise<LocalFile>>(undefined);

  async function stopRecording(): Promise<LocalFile | undefined> {
    result.current ??= recorderRef.current?.stopRecording();
    const recordedFile = await result.current?.catch(() => void onError());
    setFile(recordedFile);
    return recordedFile;
  }

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    recorderRef.current?.startRecording().catch(() => reportError());
  }, [recorderRef]);

  const pollRecorder = useEffectEvent(() => {
    const currentDurationMs = recorderRef.current?.getDurationMs() ?? 0;
    setDurationMs(currentDurationMs);
    if (!isFocused || currentDurationMs >= AUTO_STOP_DURATION_MS) void stopRecording();
  });
  useEffect(() => {
    if (file) return undefined;
    const timer = setInterval(() => pollRecorder(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [file]);

  return { durationMs, file, stopRecording };
}
