import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { InputProps } from '@/components/ui/FormField';
import { Stack } from '@/components/ui/Layout';
import { StepperField } from '@/components/ui/StepperField';
import { LIMITS } from '@/lib/limits';
import { MIN_TARGET_SIZE, useColors } from '@/theme';

/** A slider for large changes, and a stepper because 50 positions are too fine for a thumb. */
export function RadiusField({ value, onChange }: InputProps<number>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('profileEditor.radius');
  return (
    <Stack>
      <StepperField
        label={label}
        range={LIMITS.radiusKm}
        value={value}
        valueText={t('common.distance', { distance: value })}
        onChange={onChange}
      />
      <Slider
        accessibilityLabel={label}
        minimumValue={LIMITS.radiusKm.min}
        maximumValue={LIMITS.radiusKm.max}
        step={1}
        value={value}
        onValueChange={onChange}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.fieldOutline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TARGET_SIZE } });
