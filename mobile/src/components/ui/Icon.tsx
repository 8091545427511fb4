import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isRightToLeft } from '@/i18n/catalogs';
import { usePreferencesStore } from '@/stores/preferences';
import { useColors, type ForegroundColor } from '@/theme';

/** The icons for which Feather has no equivalent, or no solid form. */
const MATERIAL_ICON_NAMES = [
  'baby-face-outline',
  'broom',
  'check-all',
  'check-decagram',
  'chef-hat',
  'currency-inr',
  'hammer-wrench',
  'human-cane',
  'lightning-bolt-outline',
  'pause',
  'play',
  'steering',
  'water-pump',
] as const;

type MaterialIconName = (typeof MATERIAL_ICON_NAMES)[number];
export type IconName = keyof typeof Feather.glyphMap | MaterialIconName;

const DIRECTIONAL_ICON_NAMES: IconName[] = ['chevron-left', 'chevron-right', 'log-out', 'send'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

function isMaterialIcon(name: IconName): name is MaterialIconName {
  return MATERIAL_ICON_NAMES.some((materialName) => materialName === name);
}

/** Hidden from screen readers: the text or control around an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'muted' }: IconProps): ReactNode {
  const isMirrored = usePreferencesStore(
    ({ language }) => isRightToLeft(language) && DIRECTIONAL_ICON_NAMES.includes(name),
  );
  const props = {
    size,
    color: useColors().foreground[color],
    style: isMirrored && styles.mirrored,
    'aria-hidden': true,
  };
  return isMaterialIcon(name) ? (
    <MaterialCommunityIcons name={name} {...props} />
  ) : (
    <Feather name={name} {...props} />
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
