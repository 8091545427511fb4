import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Text } from './Text';

type ToastType = 'success' | 'error';

const DURATIONS_MS: Record<ToastType, number> = { success: 3000, error: 6000 };

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
  void notificationAsync(
    type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}

function ToastCard({ type, message }: { type: ToastType; message?: string }): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={[styles.toast, styles[type]]}>
      <Text variant="bodyStrong">{message}</Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" message={text1} />,
  error: ({ text1 }) => <ToastCard type="error" message={text1} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    width: '92%',
    padding: SPACING.md,
    borderWidth: 1,
    borderStartWidth: 5,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
    boxShadow: `0 4px 16px -8px ${colors.backdrop}`,
  },
  success: { borderStartColor: colors.foreground.green },
  error: { borderStartColor: colors.foreground.red },
}));
