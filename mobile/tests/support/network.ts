import { createFakeConnectivity } from '@dev/stand-ins/connectivity';

/** The simulated network between the tests and the server. It is reset before each test. */
export const network = {
  connectivity: createFakeConnectivity(),
  isOnline: true,
  droppedRequestPattern: undefined as RegExp | undefined,
  sockets: new Set<{ terminate: () => void }>(),

  /** Going offline also cuts every socket, without a closing handshake. */
  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    if (!isOnline) this.sockets.forEach((socket) => socket.terminate());
    this.connectivity.setOnline(isOnline);
  },

  /** The next request whose `METHOD /path` matches reaches the server, but gets no response. */
  dropNextResponse(pattern: RegExp) {
    this.droppedRequestPattern = pattern;
  },

  shouldDropResponse(requestLine: string) {
    if (!this.droppedRequestPattern?.test(requestLine)) return false;
    this.droppedRequestPattern = undefined;
    return true;
  },

  resetState() {
    this.setOnline(true);
    this.droppedRequestPattern = undefined;
  },
};
