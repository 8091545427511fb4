import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Screen } from '@/components/Screen';

interface MapModalProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** A full-screen frame that is visible while it is mounted. */
export function MapModal({ title, onClose, children }: MapModalProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={onClose}
    >
      {/* A modal is a separate native view tree, so it needs its own provider. */}
      <SafeAreaProvider>
        <Screen title={title} onBack={onClose}>
          {children}
        </Screen>
      </SafeAreaProvider>
    </Modal>
  );
}
