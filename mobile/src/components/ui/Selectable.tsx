import { selectionAsync } from 'expo-haptics';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from '@/theme';

export interface SelectableProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The surface of a chip or tile: a card that turns solid blue when selected. */
export function Selectable({
  role,
  label,
  isSelected,
  onPress,
  style,
  children,
}: PropsWithChildren<SelectableProps>): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={({ pressed }) => [
        styles.surface,
        isSelected && styles.selected,
        pressed && (isSelected ? styles.selectedPressed : styles.pressed),
        style,
      ]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  selectedPressed: { backgroundColor: colors.primaryPressed },
}));
