import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, RADIUS, SPACING, TYPOGRAPHY, useColors } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Row } from './Layout';
import { Text } from './Text';

// maxLength is excluded: it silently cuts pasted text, and counts an emoji as two characters.
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onChange' | 'maxLength'> {
  value: string;
  onChange: (text: string) => void;
  prefix?: string;
  inputRef?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hint,
  error,
  onChange,
  prefix,
  inputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { foreground } = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Row
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          prefix !== undefined && styles.numeric,
        ]}
      >
        {prefix !== undefined && (
          <Text variant="button" color="secondary" style={styles.prefix}>
            {prefix}
          </Text>
        )}
        <TextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={foreground.muted}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.foreground.red },
  // A number and its prefix read left to right in every language.
  numeric: { direction: 'ltr' },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.input.fontSize,
    color: colors.foreground.default,
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
}));
