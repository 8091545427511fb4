import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import openApiDocument from '../../../../server/openapi.json';
import { LANGUAGES } from '../languages';

const SCRIPTS = {
  as: 'Bengali',
  bn: 'Bengali',
  brx: 'Devanagari',
  doi: 'Devanagari',
  gu: 'Gujarati',
  hi: 'Devanagari',
  kn: 'Kannada',
  kok: 'Devanagari',
  ks: 'Arabic',
  mai: 'Devanagari',
  ml: 'Malayalam',
  mni: 'Bengali',
  mr: 'Devanagari',
  ne: 'Devanagari',
  or: 'Oriya',
  pa: 'Gurmukhi',
  sat: 'Ol_Chiki',
  sd: 'Devanagari',
  ta: 'Tamil',
  te: 'Telugu',
  ur: 'Arabic',
};
const PLACEHOLDER = /{{\w+}}|{\w+}/g;
const PLURAL_SUFFIX = /_(one|two|other)$/;
const UNTRANSLATED_TERMS = /SMS|IST|PDF|MB|KB|Word|Excel|PowerPoint|ʼ/g;
const MAX_SHARED_TEXT_RATIO = 0.4;

function flattenCatalog(catalog, prefix = '') {
  return Object.fromEntries(
    Object.entries(catalog).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenCatalog(value, `${prefix}${key}.`)),
    ),
  );
}

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(__dirname, relativePath), 'utf8'));
}

/** Returns the app's texts, and the server's under `server.`. */
function readTexts(language) {
  return flattenCatalog({
    ...readJson(`../locales/${language}.json`),
    server: readJson(`../../../../server/aangan/i18n/locales/${language}.json`),
  });
}

function listPlaceholders(text) {
  return [...new Set(text.match(PLACEHOLDER))].sort().join();
}

const englishTexts = readTexts('en');

describe.each(LANGUAGES.filter((language) => language !== 'en'))('locale %s', (language) => {
  const texts = readTexts(language);

  it('has the English keys, with its own plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('has the English placeholders', () => {
    const mismatchedKeys = Object.keys(texts).filter(
      (key) =>
        listPlaceholders(texts[key]) !==
        listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX, '_other')]),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('has letters of its own script only', () => {
    const foreignLetter = new RegExp(
      `(?![\\p{Script_Extensions=${SCRIPTS[language]}}])[\\p{L}\\p{M}]`,
      'u',
    );
    const foreignTexts = Object.values(texts).filter((text) =>
      foreignLetter.test(text.replace(PLACEHOLDER, '').replace(UNTRANSLATED_TERMS, '')),
    );

    expect(foreignTexts).toEqual([]);
  });

  it('is not a copy of another language in the same script', () => {
    const keys = Object.keys(texts);
    const similarLanguages = Object.keys(SCRIPTS)
      .filter((other) => other !== language && SCRIPTS[other] === SCRIPTS[language])
      .filter((other) => {
        const otherTexts = readTexts(other);
        return (
          keys.filter((key) => texts[key] === otherTexts[key]).length >
          keys.length * MAX_SHARED_TEXT_RATIO
        );
      });

    expect(similarLanguages).toEqual([]);
  });
});

it('has a text for each error code of the API', () => {
  const codes = openApiDocument.components.schemas.ErrorCode.enum;

  expect(codes.filter((code) => !englishTexts[`errors.${code}`])).toEqual([]);
});

it('has no key that the source does not use', () => {
  const sourcePaths = globSync(path.join(__dirname, '../../**/*.{ts,tsx}')).filter(
    (sourcePath) => !sourcePath.includes('__tests__'),
  );
  const source = sourcePaths.map((sourcePath) => readFileSync(sourcePath, 'utf8')).join();
  // A template such as `roles.${role}.name` uses every key that it can produce.
  const keyPatterns = [...source.matchAll(/`(\w+\.[\w.]*)\$\{[^`]*\}([\w.]*)`/g)].map(
    ([, prefix, suffix]) => new RegExp(`^${prefix}\\w+${suffix}$`),
  );
  const appKeys = Object.keys(flattenCatalog(readJson('../locales/en.json'))).map((key) =>
    key.replace(PLURAL_SUFFIX, ''),
  );

  expect(
    appKeys.filter(
      (key) => !source.includes(`'${key}'`) && !keyPatterns.some((pattern) => pattern.test(key)),
    ),
  ).toEqual([]);
});
