import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';

// The licences prescribe these notices, so they are not translated.
const CREDITS = [
  'Adapted from GeoNames (geonames.org), under CC BY 4.0 (creativecommons.org/licenses/by/4.0).',
  'Adapted from the All India Pincode Directory, Department of Posts, Ministry of Communications, Government of India, Open Government Data Platform India, 3 October 2025, under the Government Open Data License – India (data.gov.in/Godl).',
  'Made with Natural Earth.',
];

export function MapCredits(): ReactNode {
  const { t } = useTranslation();
  return (
    <Field label={t('settings.mapCredits')}>
      {CREDITS.map((credit) => (
        <Text key={credit} variant="caption" color="muted">
          {credit}
        </Text>
      ))}
    </Field>
  );
}
