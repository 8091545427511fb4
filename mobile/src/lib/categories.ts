import { t, type TFunction } from 'i18next';

import type { Category, PayPeriod } from '@/api/schema';

import { getKeys } from './collections';

/** Skills are stored as these codes, so that each reader sees them in their own language. */
export const SKILL_CODES = {
  cook: ['north_indian', 'south_indian', 'vegetarian', 'non_vegetarian', 'rotis', 'party_cooking'],
  cleaner: ['sweeping_mopping', 'dishes', 'laundry', 'ironing', 'bathrooms', 'deep_cleaning'],
  nanny: ['newborn_care', 'toddler_care', 'child_meals', 'school_pickup', 'homework'],
  elder_care: [
    'medicines',
    'walking_support',
    'bathing',
    'bedridden_care',
    'night_care',
    'companionship',
  ],
  driver: ['manual_car', 'automatic_car', 'city_driving', 'long_trips', 'car_cleaning'],
  plumber: ['leaks', 'taps_fittings', 'blocked_drains', 'water_tanks', 'geysers'],
  electrician: ['wiring', 'fans_lights', 'switchboards', 'inverters', 'appliances'],
  maintenance: ['carpentry', 'painting', 'drilling', 'masonry', 'gardening'],
} as const satisfies Record<Category, string[]>;

export const CATEGORIES = getKeys(SKILL_CODES);

const ALL_SKILL_CODES = Object.values(SKILL_CODES).flat();
const PER_VISIT_CATEGORIES: Category[] = ['plumber', 'electrician', 'maintenance'];

function findSkillCode(skill: string): (typeof ALL_SKILL_CODES)[number] | undefined {
  return ALL_SKILL_CODES.find((code) => code === skill);
}

/** Removes the codes of other categories, and keeps free text. */
export function filterSkillsByCategory(skills: string[], category: Category): string[] {
  const categoryCodes: readonly string[] = SKILL_CODES[category];
  return skills.filter((skill) => categoryCodes.includes(skill) || !findSkillCode(skill));
}

/** Translates a skill code. Free text is returned unchanged. */
export function formatSkill(skill: string, translate: TFunction = t): string {
  const skillCode = findSkillCode(skill);
  return skillCode ? translate(`skills.${skillCode}`) : skill;
}

export function formatSkills(skills: string[], translate: TFunction = t): string {
  return skills
    .map((skill) => formatSkill(skill, translate))
    .join(translate('common.listSeparator'));
}

export function formatCategories(categories: Category[]): string {
  return categories.map((category) => t(`categories.${category}`)).join(t('common.listSeparator'));
}

export function getUsualPayPeriod(category: Category): PayPeriod {
  return PER_VISIT_CATEGORIES.includes(category) ? 'visit' : 'month';
}
