import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface SheetProps {
  isVisible: boolean;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps, PropsWithChildren {
  title: string;
  footer?: ReactNode;
}

/** A screen's sheet. It is hidden while another screen, such as one opened by a push, is on top. */
export function BottomSheet({ isVisible, ...props }: BottomSheetProps): ReactNode {
  const isFocused = useIsFocused();
  return <GlobalBottomSheet {...props} isVisible={isVisible && isFocused} />;
}

/** A sheet that can be rendered outside the navigator. */
export function GlobalBottomSheet({
  isVisible,
  onClose,
  title,
  footer,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.xxl }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View aria-modal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row justify="space-between" style={styles.header}>
            <Text variant="cardTitle" role="heading">
              {title}
            </Text>
            <IconButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  header: {
    padding: SPACING.sm,
    paddingStart: SPACING.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: SPACING.lg, padding: SPACING.lg },
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm },
}));
