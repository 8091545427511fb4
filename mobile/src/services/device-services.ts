import { audioService } from './audio';
import { createConnectivityService } from './connectivity';
import { ConsentView } from './ConsentView';
import { DatePicker } from './DatePicker';
import { documentExportService } from './document-export';
import { fileService } from './files';
import { layoutDirectionService } from './layout-direction';
import { locationService } from './location';
import { mapServices } from './map';
import { mediaPicker } from './media-picker';
import { pushService } from './push';
import { openSocket } from './socket';
import { speechService } from './speech';
import { secureTokenStorage } from './token-storage';
import type { Services } from './types';
import { VideoPlayer } from './VideoPlayer';
import { ZoomView } from './ZoomView';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    audio: audioService,
    connectivity: createConnectivityService(apiUrl),
    documentExport: documentExportService,
    files: fileService,
    layoutDirection: layoutDirectionService,
    location: locationService,
    map: mapServices,
    mediaPicker,
    openSocket,
    push: pushService,
    speech: speechService,
    tokenStorage: secureTokenStorage,
    ConsentView,
    DatePicker,
    VideoPlayer,
    ZoomView,
  };
}
