import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

/** The props through which a form controls an input component. */
export interface InputProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  /** Lets the form focus the first invalid text field. */
  inputRef?: RefCallBack;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  /** Another field whose validity depends on this one. */
  dependentName?: FieldPath<Values>;
  children: (input: InputProps<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Connects an input to a form. A keystroke re-renders this field only. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  dependentName,
  children,
}: FormFieldProps<Values, Name, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { value, onChange, ref: inputRef } = field;
  return children({ value, onChange, inputRef, error: fieldState.error?.message });
}
