import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirectionService {
  isRightToLeft: () => boolean;
  /** Takes effect after `reloadApp`. */
  setRightToLeft: (isRightToLeft: boolean) => void;
  reloadApp: () => Promise<void>;
}

export const layoutDirectionService: LayoutDirectionService = {
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
  reloadApp: () => reloadAppAsync('Layout direction changed'),
};
