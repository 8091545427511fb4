import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While a panel is open, Android's back button closes it instead of the screen. */
export function useCloseOnBack(isOpen: boolean, onClose: () => void): void {
  const isActive = useIsFocused() && isOpen;
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isActive, onClose]);
}
