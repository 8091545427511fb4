import { createInstance } from 'i18next';
import path from 'node:path';
import type { Browser, Page } from 'playwright-core';

import type { Language } from '@/api/schema';
import { loadCatalog } from '@/i18n/catalogs';

import type { Scene } from './scene';

export interface CaptureOptions {
  appUrl: string;
  apiUrl: string;
  language: string;
  colorScheme: 'light' | 'dark';
  fontScale: number;
  /** Extends the viewport so that scrolling content is captured whole. */
  isFullHeight: boolean;
  outputDirectory: string;
}

const VIEWPORT = { width: 360, height: 640 };
const MAX_HEIGHT = 2600;
const ANIMATION_DURATION_MS = 400;

/** A browser has no system font scale, so this enlarges each text element as a phone would. */
async function applyFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')];
    const sizes = elements
      .filter((element) => !element.closest('[aria-hidden=true]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }, fontScale);
}

async function extendViewport(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({
    ...VIEWPORT,
    height: Math.min(MAX_HEIGHT, VIEWPORT.height + hiddenHeight),
  });
}

async function waitUntilSettled(page: Page, loadingLabel: string): Promise<void> {
  await page
    .getByLabel(loadingLabel, { exact: true })
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'hidden' });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.evaluate(() => document.fonts.ready);
}

export async function captureScene(
  browser: Browser,
  scene: Scene,
  options: CaptureOptions,
): Promise<void> {
  const { apiUrl, language, colorScheme } = options;
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: loadCatalog(language as Language) } },
    interpolation: { escapeValue: false },
  });

  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 2, colorScheme });
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  await page.addInitScript(
    (state) => {
      sessionStorage.setItem('apiUrl', state.apiUrl);
      if (state.token) sessionStorage.setItem('token', state.token);
      localStorage.setItem('preferences', JSON.stringify({ state: { language: state.language } }));
    },
    { apiUrl, language, token: scene.account?.token },
  );
  await page.goto(`${options.appUrl}/${scene.path ?? ''}`, { waitUntil: 'networkidle' });
  // A phone draws no focus ring.
  await page.addStyleTag({ content: '* { outline: none }' });
  await page.getByRole('button').first().waitFor();
  await waitUntilSettled(page, t('common.loading'));
  await scene.interact?.({
    page,
    t,
    pressButton: (name) => page.getByRole('button', { name, exact: true }).last().click(),
  });
  await waitUntilSettled(page, t('common.loading'));
  await applyFontScale(page, options.fontScale);
  if (options.isFullHeight) await extendViewport(page);
  await page.screenshot({ path: path.join(options.outputDirectory, `${scene.name}.png`) });
  await page.close();
}
