import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import OTPTextView from 'react-native-otp-textinput';

import { LIMITS } from '@/lib/limits';
import { extractDigits, findDigitRun } from '@/lib/parse-digits';
import { createThemedStyles, RADIUS, useColors } from '@/theme';

export const OTP_LENGTH = LIMITS.otpLength.max;

interface OtpInputProps {
  value: string;
  onChange: (code: string) => void;
}

/** A complete code that is pasted after `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  return (
    findDigitRun(text, OTP_LENGTH) ??
    findDigitRun(text.slice(previousCode.length), OTP_LENGTH) ??
    extractDigits(text).slice(0, OTP_LENGTH)
  );
}

/**
 * OTPTextView draws the cells, but its own inputs reject a pasted or autofilled code and Indic
 * digits. One transparent input above the cells therefore receives the text.
 */
export function OtpInput({ value, onChange }: OtpInputProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const outlineColors = Array.from({ length: OTP_LENGTH }, (_, index) =>
    index === value.length ? colors.primary : colors.fieldOutline,
  );
  return (
    <View>
      <View aria-hidden>
        <OTPTextView
          key={value}
          defaultValue={value}
          disabled
          inputCount={OTP_LENGTH}
          tintColor={outlineColors}
          offTintColor={outlineColors}
          containerStyle={styles.cells}
          textInputStyle={styles.cell}
        />
      </View>
      <TextInput
        aria-label={t('onboarding.codeLabel')}
        autoComplete="one-time-code"
        autoFocus
        keyboardType="number-pad"
        value={value}
        onChangeText={(text) => onChange(parseCode(text, value))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cells: { direction: 'ltr' },
  cell: {
    width: '14.5%',
    height: 56,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
    color: colors.foreground.default,
  },
  // The opacity also hides the caret: `caretHidden` would disable Android's paste menu.
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
