/** The native half of `expo/fetch`, which jest-expo stubs, implemented on node:http. */
import { request, type ClientRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { network } from '../support/network';

class NativeResponse extends globalThis.expo.EventEmitter {
  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }
  get status() {
    return this.message.statusCode;
  }
  async arrayBuffer() {
    return new Uint8Array(this.content).buffer;
  }
  async text() {
    return this.content.toString();
  }
}

class NativeRequest {
  clientRequest?: ClientRequest;

  constructor(readonly response: NativeResponse) {}

  async start(url, { method, headers }, body) {
    if (!network.isOnline) throw new Error('The network is offline');
    const message = await new Promise((resolve, reject) => {
      this.clientRequest = request(
        url,
        { method, headers: Object.fromEntries(headers), agent: false },
        resolve,
      );
      this.clientRequest.on('error', reject).end(body && Buffer.from(body));
    });
    const content = await buffer(message);
    if (network.shouldDropResponse(`${method} ${new URL(url).pathname}`))
      throw new Error('The response was dropped');
    Object.assign(this.response, { message, content });
  }

  cancel() {
    this.clientRequest?.destroy();
  }
}

Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });
