import { PMTiles, type RangeResponse } from 'pmtiles';

import { decodeBase64 } from '@/lib/map-protocol';

import { addMessageListener, sendMessage } from './bridge';

/** Opens the archive through the app, which reads each byte range from the bundled file. */
export function openArchive(): PMTiles {
  const resolvers = new Map<number, (response: RangeResponse) => void>();
  let requestCount = 0;

  addMessageListener((message) => {
    if (message.type !== 'rangeResponse') return;
    resolvers.get(message.requestId)?.({ data: decodeBase64(message.base64).buffer });
    resolvers.delete(message.requestId);
  });

  return new PMTiles({
    getKey: () => 'bundled',
    getBytes: (offset, length) =>
      new Promise((resolve) => {
        requestCount += 1;
        resolvers.set(requestCount, resolve);
        sendMessage({ type: 'rangeRequest', requestId: requestCount, offset, length });
      }),
  });
}
