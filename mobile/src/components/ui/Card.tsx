import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Row } from './Layout';

export interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** Buttons below the pressable area, where a screen reader can reach them separately. */
  actions?: ReactNode;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, actions, isHighlighted, style }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isHighlighted && styles.highlighted, style]}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.body, pressed && styles.pressed]}
        >
          {children}
        </Pressable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {actions && (
        <Row canWrap align="stretch" style={styles.actions}>
          {actions}
        </Row>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  highlighted: { borderStartWidth: 4, borderStartColor: colors.primary },
  body: { flexGrow: 1, gap: SPACING.sm, padding: 14 },
  pressed: { backgroundColor: colors.pressed },
  actions: { padding: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
