import type { LayoutDirectionService } from '@/services/layout-direction';

export function createFakeLayoutDirection(): LayoutDirectionService {
  let isActive = false;
  let isRequested = false;
  return {
    isRightToLeft: () => isActive,
    setRightToLeft(isRightToLeft) {
      isRequested = isRightToLeft;
    },
    async reloadApp() {
      isActive = isRequested;
    },
  };
}
