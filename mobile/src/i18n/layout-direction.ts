import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LayoutDirectionService } from '@/services/layout-direction';

const REQUESTED_DIRECTION_KEY = 'requested-layout-direction';

/**
 * React Native changes direction only on a reload. Each request is recorded and reloads at most
 * once, so a host that ignores the setting cannot cause a reload loop.
 */
export async function applyLayoutDirection(
  service: LayoutDirectionService,
  isRightToLeft: boolean,
): Promise<void> {
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  service.setRightToLeft(isRightToLeft);
  if ((await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction) return;
  await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
  if (service.isRightToLeft() !== isRightToLeft) await service.reloadApp();
}
