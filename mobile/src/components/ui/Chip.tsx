import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Selectable, type SelectableProps } from './Selectable';
import { Text } from './Text';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

export interface RadioChipsProps<Value> {
  options: ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

type ChipProps = SelectableProps & Omit<ChipOption<unknown>, 'value'>;

export function Chip({ label, icon, count, style, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  const color = props.isSelected ? 'onFill' : 'default';
  return (
    <Selectable
      {...props}
      label={count === undefined ? label : `${label} ${count}`}
      style={[styles.chip, style]}
    >
      {icon && <Icon name={icon} size={18} color={props.isSelected ? 'onFill' : 'blue'} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {count !== undefined && (
        <View style={[styles.count, props.isSelected && styles.selectedCount]}>
          <Text variant="pill" color={color}>
            {count}
          </Text>
        </View>
      )}
    </Selectable>
  );
}

export function RadioChips<Value>({ options, value, onChange }: RadioChipsProps<Value>): ReactNode {
  return options.map(({ value: optionValue, ...option }) => (
    <Chip
      key={String(optionValue)}
      {...option}
      role="radio"
      isSelected={optionValue === value}
      onPress={() => onChange(optionValue)}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  count: { paddingHorizontal: 6, borderRadius: RADIUS.small, backgroundColor: colors.tint.muted },
  selectedCount: { backgroundColor: colors.primaryPressed },
}));
