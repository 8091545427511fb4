import type { ReactNode } from 'react';

import { toggleItem } from '@/lib/collections';

import { Chip, RadioChips, type ChipOption, type RadioChipsProps } from './Chip';
import { Field, type FieldProps } from './Field';
import { Row } from './Layout';

interface MultipleChoiceFieldProps<Value> extends FieldProps {
  options: ChipOption<Value>[];
  value: Value[];
  onChange: (value: Value[]) => void;
}

export function SingleChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & RadioChipsProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row canWrap role="radiogroup">
        <RadioChips options={options} value={value} onChange={onChange} />
      </Row>
    </Field>
  );
}

export function MultipleChoiceField<Value>({
  options,
  value,
  onChange,
  ...field
}: MultipleChoiceFieldProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row canWrap>
        {options.map(({ value: optionValue, ...option }) => (
          <Chip
            key={String(optionValue)}
            {...option}
            role="checkbox"
            isSelected={value.includes(optionValue)}
            onPress={() => onChange(toggleItem(value, optionValue))}
          />
        ))}
      </Row>
    </Field>
  );
}
