/** Builds mobile/map-page into the HTML asset that the app ships. */
import { writeFileSync } from 'node:fs';

import { buildMapPage, MAP_PAGE_PATH } from '../support/map-page-build';

writeFileSync(MAP_PAGE_PATH, buildMapPage());
