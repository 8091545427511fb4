import type { ComponentType, PropsWithChildren } from 'react';

import type { AudioService } from './audio';
import type { ConnectivityService } from './connectivity';
import type { ConsentViewProps } from './ConsentView';
import type { DatePickerProps } from './DatePicker';
import type { DocumentExportService } from './document-export';
import type { FileService } from './files';
import type { LayoutDirectionService } from './layout-direction';
import type { LocationService } from './location';
import type { MapServices } from './map';
import type { MediaPicker } from './media-picker';
import type { PushService } from './push';
import type { OpenSocket } from './socket';
import type { SpeechService } from './speech';
import type { TokenStorage } from './token-storage';
import type { VideoPlayerProps } from './VideoPlayer';

/** The API's address and the device's capabilities. The entry point passes them to `App`. */
export interface Services {
  apiUrl: string;
  audio: AudioService;
  connectivity: ConnectivityService;
  documentExport: DocumentExportService;
  files: FileService;
  layoutDirection: LayoutDirectionService;
  location: LocationService;
  map: MapServices;
  mediaPicker: MediaPicker;
  openSocket: OpenSocket;
  push: PushService;
  speech: SpeechService;
  tokenStorage: TokenStorage;
  ConsentView: ComponentType<ConsentViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  ZoomView: ComponentType<PropsWithChildren>;
}
