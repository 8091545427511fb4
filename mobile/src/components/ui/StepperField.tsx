import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Range } from '@/lib/limits';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperFieldProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  valueText: string;
  range: Range;
  step?: number;
}

export function StepperField({
  value,
  onChange,
  valueText,
  range,
  step = 1,
  ...field
}: StepperFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field {...field}>
      <Row justify="space-between" style={styles.box}>
        <IconButton
          icon="minus"
          label={t('common.decrease', { label: field.label })}
          isDisabled={value <= range.min}
          onPress={() => onChange(value - step)}
        />
        <Text variant="button" aria-live="polite" isCentered>
          {valueText}
        </Text>
        <IconButton
          icon="plus"
          label={t('common.increase', { label: field.label })}
          isDisabled={value >= range.max}
          onPress={() => onChange(value + step)}
        />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
}));
