/** Runs the committed page and archive in Chromium, with the network off. */
import { readFileSync, statSync } from 'node:fs';
import type { Browser } from 'playwright-core';

import { measureDistanceKm } from '@/lib/places';
import { MAP_COLORS } from '@/theme/map-colors';
import { launchBrowser } from '@dev/support/browser';
import { buildMapPage, MAP_ARCHIVE_PATH, MAP_PAGE_PATH } from '@dev/support/map-page-build';
import { MapPageDriver, PAGE_SIZE } from '@dev/support/map-page-driver';

const KORAMANGALA = { lat: 12.9352, lng: 77.6245 };
const ARABIAN_SEA = { lat: 16, lng: 69 };
const CENTER_POINT = { x: PAGE_SIZE.width / 2, y: PAGE_SIZE.height / 2 };
const MARKERS = {
  label: 'Jobs',
  items: [
    { id: 'first', location: KORAMANGALA },
    { id: 'adjacent', location: { ...KORAMANGALA, lng: 77.6295 } },
    { id: 'distant', location: { ...KORAMANGALA, lat: 12.96 } },
  ],
};

let browser: Browser;
let driver: MapPageDriver;

beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());
beforeEach(async () => {
  driver = await MapPageDriver.createDriver(browser);
});
afterEach(() => driver.page.close());

/** Web Mercator, computed independently of Leaflet. */
function projectLocation({ lat, lng }, zoom: number) {
  const worldSize = 256 * 2 ** zoom;
  return {
    x: (worldSize * lng) / 360,
    y: (-worldSize * Math.asinh(Math.tan((lat * Math.PI) / 180))) / (2 * Math.PI),
  };
}

async function dragMap(deltaX: number, deltaY: number) {
  const { mouse } = driver.page;
  const { viewport } = await driver.waitForMessage('viewportChange', async () => {
    await mouse.move(CENTER_POINT.x, CENTER_POINT.y);
    await mouse.down();
    await mouse.move(CENTER_POINT.x + deltaX, CENTER_POINT.y + deltaY, { steps: 5 });
    await mouse.up();
  });
  return viewport;
}

async function zoomIn(eventTarget?: 'document' | 'window') {
  const { viewport } = await driver.waitForMessage('viewportChange', () =>
    driver.sendMessage({ type: 'changeZoom', delta: 1 }, eventTarget),
  );
  return viewport;
}

async function readTileColor() {
  const channels = await driver.page.evaluate<number[]>(
    "[...document.querySelector('canvas').getContext('2d').getImageData(9, 9, 1, 1).data]",
  );
  return `#${Buffer.from(channels.slice(0, 3)).toString('hex')}`;
}

it('is built from the current source (if not, run dev/scripts/build-map-page.ts)', () => {
  const isCurrent = readFileSync(MAP_PAGE_PATH, 'utf8') === buildMapPage();

  expect(isCurrent).toBe(true);
});

describe('tiles', () => {
  it('draws the sea from the archive', async () => {
    await driver.showMap({ center: ARABIAN_SEA, zoom: 14 });

    expect(await readTileColor()).toBe(MAP_COLORS.light.water);
  });

  it('redraws when the colour scheme changes', async () => {
    await driver.showMap({ center: ARABIAN_SEA, zoom: 14 });

    await driver.waitForMessage('rendered', () =>
      driver.sendMessage({ type: 'setColorScheme', colorScheme: 'dark' }),
    );

    expect(await readTileColor()).toBe(MAP_COLORS.dark.water);
  });

  it('reads under 5% of the archive for a view', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 14 });

    const byteCount = driver
      .getMessages('rangeRequest')
      .reduce((sum, { length }) => sum + length, 0);
    expect(byteCount).toBeLessThan(statSync(MAP_ARCHIVE_PATH).size * 0.05);
  });

  it("shows the archive's attribution", async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 14 });

    expect(await driver.page.getByText(/GeoNames.*Department of Posts/).isVisible()).toBe(true);
  });

  it('reports a file that is not an archive', async () => {
    const invalidDriver = await MapPageDriver.createDriver(browser, MAP_PAGE_PATH);

    const { message } = await invalidDriver.waitForMessage('error', () => invalidDriver.loadPage());

    expect(message).toContain('Wrong magic number');
  });
});

describe('camera', () => {
  it('picks a pin within 20 m of the target after a zoom and a pan', async () => {
    const target = { lat: 12.9279, lng: 77.6312 };
    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { hasCenterPin: true });

    const { zoom } = await zoomIn();
    const startPoint = projectLocation(KORAMANGALA, zoom);
    const targetPoint = projectLocation(target, zoom);
    const { center } = await dragMap(startPoint.x - targetPoint.x, startPoint.y - targetPoint.y);

    expect(measureDistanceKm(center, target)).toBeLessThan(0.02);
  });

  it('anchors the centre pin at the centre of the view', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { hasCenterPin: true });

    expect(await driver.page.locator('#center-pin').boundingBox()).toMatchObject(CENTER_POINT);
  });

  it('keeps the centre pin in place on a double tap elsewhere', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { hasCenterPin: true });

    const { viewport } = await driver.waitForMessage('viewportChange', () =>
      driver.page.mouse.dblclick(40, 40),
    );

    expect(viewport).toEqual({ center: KORAMANGALA, zoom: 14 });
  });

  it('zooms in on a tapped place while the zoom is too low for a pin', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 8 }, { hasCenterPin: true });

    const { viewport } = await driver.waitForMessage('viewportChange', () =>
      driver.page.touchscreen.tap(CENTER_POINT.x + 100, CENTER_POINT.y),
    );

    const offset = projectLocation(viewport.center, 8).x - projectLocation(KORAMANGALA, 8).x;
    expect(viewport.zoom).toBe(10);
    expect(offset).toBeCloseTo(100, 0);
  });

  it('moves to within 20 m of the centre that the app sets', async () => {
    const camera = { center: { lat: 12.93617, lng: 77.62533 }, zoom: 14 };
    await driver.showMap({ center: KORAMANGALA, zoom: 14 });

    const { viewport } = await driver.waitForMessage('viewportChange', () =>
      driver.sendMessage({ type: 'setCamera', camera }),
    );

    expect(measureDistanceKm(viewport.center, camera.center)).toBeLessThan(0.02);
  });

  it.each(['document', 'window'] as const)(
    'receives a message dispatched on %s',
    async (target) => {
      await driver.showMap({ center: KORAMANGALA, zoom: 13 });

      expect((await zoomIn(target)).zoom).toBe(14);
    },
  );

  it('fits a circle into the view', async () => {
    const circle = { center: KORAMANGALA, radiusKm: 5 };

    await driver.showMap(circle, { circle });

    const { width } = await driver.page.locator('.circle').boundingBox();
    expect(width).toBeGreaterThan(PAGE_SIZE.width / 2);
    expect(width).toBeLessThan(PAGE_SIZE.width);
  });

  it("stops panning at the archive's western bound", async () => {
    await driver.showMap({ center: { lat: 20, lng: 68 }, zoom: 7 }, { hasCenterPin: true });

    const { center } = await dragMap(170, 0);

    expect(center.lng).toBeCloseTo(68, 1);
  });
});

describe('markers', () => {
  it('reports every marker of a tapped group', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { markers: MARKERS });

    const { markerIds } = await driver.waitForMessage('markerPress', () =>
      driver.page.getByRole('button', { name: 'Jobs: 2' }).tap(),
    );

    expect(markerIds).toEqual(['first', 'adjacent']);
  });

  it('splits a group when its markers no longer overlap', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { markers: MARKERS });

    await zoomIn();

    expect(await driver.page.getByRole('button').allTextContents()).toEqual(['1', '1', '1']);
  });

  it('treats a label as text', async () => {
    const label = '"><img src=x onerror=alert(1)>';

    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { markers: { ...MARKERS, label } });

    expect(await driver.page.getByRole('button', { name: `${label}: 2` }).count()).toBe(1);
  });
});

describe('network', () => {
  it('makes no request', async () => {
    const requestUrls: string[] = [];
    driver.page.on('request', (request) => requestUrls.push(request.url()));

    await driver.showMap({ center: KORAMANGALA, zoom: 13 }, { markers: MARKERS, pin: KORAMANGALA });
    await zoomIn();

    expect(requestUrls).toEqual([]);
  });

  it('forbids connections by policy', async () => {
    await driver.showMap({ center: KORAMANGALA, zoom: 13 });

    const directive = await driver.page.evaluate(`new Promise((resolve) => {
      addEventListener('securitypolicyviolation', (event) => resolve(event.effectiveDirective));
      fetch('data:,').then(() => resolve('allowed'), () => {});
    })`);

    expect(directive).toBe('connect-src');
  });
});
