import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import type { Account } from '../support/accounts';

export interface SceneControls {
  page: Page;
  t: TFunction;
  pressButton: (label: string) => Promise<void>;
}

/** One screenshot: who is signed in, the deep link to open, and what to do there first. */
export interface Scene {
  name: string;
  account?: Account;
  path?: string;
  interact?: (controls: SceneControls) => Promise<unknown>;
}

/** Accounts from the seed data. */
export interface SceneContext {
  apiUrl: string;
  /** Has three open jobs with applicants. */
  homeowner: Account;
  /** Has applied to the homeowner's cook job. */
  applicant: Account;
  /** Has applied to nothing. */
  professional: Account;
}

/** Every file in `scenes/` exports a `createScenes` of this type. */
export type CreateScenes = (context: SceneContext) => Promise<Scene[]>;
