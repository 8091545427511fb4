import { useRoute } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { PageHeading } from '@/components/ui/Headings';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from '@/theme';

const STEP_NAMES = ['Phone', 'Otp', 'Role', 'Name', 'Location'];

interface OnboardingStepProps extends PropsWithChildren {
  icon?: IconName;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  onBack?: () => void;
}

export function OnboardingStep({
  icon,
  title,
  subtitle,
  footer,
  onBack,
  children,
}: OnboardingStepProps): ReactNode {
  return (
    <Screen title={<ProgressDots />} onBack={onBack}>
      <ScrollBody footer={footer}>
        {icon && <IconTile icon={icon} size={52} />}
        <PageHeading title={title} subtitle={subtitle} />
        {children}
      </ScrollBody>
    </Screen>
  );
}

function ProgressDots(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepIndex = STEP_NAMES.indexOf(useRoute().name);
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, total: STEP_NAMES.length })}
      justify="center"
      style={styles.dots}
    >
      {STEP_NAMES.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index <= stepIndex && styles.reached,
            index === stepIndex && styles.current,
          ]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { marginEnd: MIN_TARGET_SIZE },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.primary },
  current: { width: 24 },
}));
