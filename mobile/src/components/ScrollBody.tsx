import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '@/theme';

import { Stack } from './ui/Layout';

// The height that stays visible below the focused input, for its error or its first suggestion.
const FOCUSED_INPUT_CLEARANCE = 88;

/** Scrolling content and a fixed footer. The footer and the focused field clear the keyboard. */
export function ScrollBody({
  footer,
  children,
}: PropsWithChildren<{ footer?: ReactNode }>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_INPUT_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Stack
            gap="sm"
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  content: { gap: SPACING.xl, padding: SPACING.lg },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
