import { t } from 'i18next';

import type { Category } from '@/api/schema';
import { CATEGORIES } from '@/lib/categories';

import type { ChipOption } from './ui/Chip';
import type { IconName } from './ui/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  cook: 'chef-hat',
  cleaner: 'broom',
  nanny: 'baby-face-outline',
  elder_care: 'human-cane',
  driver: 'steering',
  plumber: 'water-pump',
  electrician: 'lightning-bolt-outline',
  maintenance: 'hammer-wrench',
};

export function getCategoryOptions(): ChipOption<Category>[] {
  return CATEGORIES.map((category) => ({
    value: category,
    label: t(`categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));
}
