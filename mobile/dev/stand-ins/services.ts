import { Fragment } from 'react';

import type { Services } from '@/services/types';

import { createFakeAudioService } from './audio';
import { BlankVideoPlayer } from './BlankVideoPlayer';
import { createFakeConnectivity } from './connectivity';
import { FakeConsentView } from './ConsentViews';
import { createFakeDocumentExport } from './document-export';
import { createFakeFileService } from './files';
import { createFakeLayoutDirection } from './layout-direction';
import { createFakeLocationService } from './location';
import { createFakeMapServices } from './map';
import { createFakeMediaPicker } from './media-picker';
import { createFakePushService } from './push';
import { MemorySocketServer } from './socket-server';
import { createFakeSpeechService } from './speech';
import { TextDatePicker } from './TextDatePicker';
import { createMemoryTokenStorage } from './token-storage';

/** Returns a stand-in for every device capability, for tests and screenshots. */
export function createFakeServices(apiUrl: string, token: string | null = null): Services {
  return {
    apiUrl,
    audio: createFakeAudioService(),
    connectivity: createFakeConnectivity(),
    documentExport: createFakeDocumentExport(),
    files: createFakeFileService(),
    layoutDirection: createFakeLayoutDirection(),
    location: createFakeLocationService(),
    map: createFakeMapServices(),
    mediaPicker: createFakeMediaPicker(),
    openSocket: new MemorySocketServer().openSocket,
    push: createFakePushService(),
    speech: createFakeSpeechService(),
    tokenStorage: createMemoryTokenStorage(token),
    ConsentView: FakeConsentView,
    DatePicker: TextDatePicker,
    VideoPlayer: BlankVideoPlayer,
    ZoomView: Fragment,
  };
}
