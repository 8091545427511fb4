/** React Native's `WebSocket`, implemented on `ws`, whose constructor takes the same arguments. */
import NodeWebSocket from 'ws';

import { network } from '../support/network';

globalThis.WebSocket = class extends NodeWebSocket {
  constructor(url, protocols, options) {
    super(url, protocols, options);
    network.sockets.add(this);
    this.on('close', () => network.sockets.delete(this));
    // Node throws an error event that has no listener. A close event follows it.
    this.on('error', () => undefined);
    if (!network.isOnline) this.terminate();
  }
};
