import { readFileSync } from 'node:fs';
import type { Browser, Page } from 'playwright-core';

import {
  encodeBase64,
  serializeMessage,
  type AppMessage,
  type Camera,
  type Overlays,
  type PageMessage,
} from '@/lib/map-protocol';
import type { ColorScheme } from '@/theme/colors';

import { MAP_ARCHIVE_PATH, MAP_PAGE_PATH } from './map-page-build';

export const PAGE_SIZE = { width: 360, height: 520 };

type MessageOfType<Type> = Extract<PageMessage, { type: Type }>;

/** Runs the shipped map page in an offline browser, and implements the app's side of the protocol. */
export class MapPageDriver {
  private readonly messages: PageMessage[] = [];
  private readonly listeners = new Set<(message: PageMessage) => void>();

  private constructor(
    readonly page: Page,
    private readonly archive: Uint8Array,
  ) {}

  static async createDriver(
    browser: Browser,
    archivePath = MAP_ARCHIVE_PATH,
  ): Promise<MapPageDriver> {
    const page = await browser.newPage({
      viewport: PAGE_SIZE,
      deviceScaleFactor: 2,
      hasTouch: true,
      offline: true,
    });
    const driver = new MapPageDriver(page, readFileSync(archivePath));
    await page.exposeFunction('postToApp', (data: string) => driver.receiveMessage(data));
    await page.evaluate('window.ReactNativeWebView = { postMessage: postToApp }');
    return driver;
  }

  async loadPage(): Promise<void> {
    await this.page.setContent(readFileSync(MAP_PAGE_PATH, 'utf8'));
  }

  /** Loads the page, and resolves when its first view is drawn. */
  async showMap(
    camera: Camera,
    overlays: Overlays = {},
    colorScheme: ColorScheme = 'light',
  ): Promise<void> {
    await this.waitForMessage('ready', () => this.loadPage());
    await this.waitForMessage('rendered', async () => {
      await this.sendMessage({ type: 'setCamera', camera });
      await this.sendMessage({ type: 'setColorScheme', colorScheme });
      await this.sendMessage({ type: 'setOverlays', overlays });
    });
  }

  /** react-native-webview's event target is `document` on Android and `window` on iOS. */
  async sendMessage(
    message: AppMessage,
    target: 'document' | 'window' = 'document',
  ): Promise<void> {
    const eventOptions = JSON.stringify({ data: serializeMessage(message) });
    await this.page.evaluate(
      `${target}.dispatchEvent(new MessageEvent('message', ${eventOptions}))`,
    );
  }

  /** Runs `action`, and returns the first message of `type` that the page sends from then on. */
  async waitForMessage<Type extends PageMessage['type']>(
    type: Type,
    action: () => Promise<unknown>,
  ): Promise<MessageOfType<Type>> {
    const nextMessage = new Promise<PageMessage>((resolve) => {
      this.listeners.add((message) => message.type === type && resolve(message));
    });
    await action();
    return (await nextMessage) as MessageOfType<Type>;
  }

  getMessages<Type extends PageMessage['type']>(type: Type): MessageOfType<Type>[] {
    return this.messages.filter((message): message is MessageOfType<Type> => message.type === type);
  }

  private async receiveMessage(data: string): Promise<void> {
    const message = JSON.parse(data) as PageMessage;
    this.messages.push(message);
    for (const listener of this.listeners) listener(message);
    if (message.type !== 'rangeRequest') return;
    const { requestId, offset, length } = message;
    const base64 = encodeBase64(this.archive.subarray(offset, offset + length));
    await this.sendMessage({ type: 'rangeResponse', requestId, base64 });
  }
}
