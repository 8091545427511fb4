import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSignOut } from '@/hooks/use-auth-mutations';
import type { ScreenProps } from '@/navigation/types';
import { useOnboardingStore } from '@/stores/onboarding';

import { OnboardingStep } from './OnboardingStep';

const ROLE_OPTIONS = [
  { role: 'homeowner', icon: 'home', tone: 'blue' },
  { role: 'professional', icon: 'briefcase', tone: 'amber' },
] as const;

export function RoleScreen({ navigation }: ScreenProps<'Role'>): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  function selectRole(role: Role): void {
    useOnboardingStore.setState({ role });
    navigation.navigate('Name');
  }

  return (
    <OnboardingStep title={t('onboarding.roleTitle')} onBack={signOut.mutate}>
      <ErrorNotice error={signOut.error} />
      {ROLE_OPTIONS.map(({ role, icon, tone }) => (
        <Card key={role} onPress={() => selectRole(role)}>
          <Row gap="md">
            <IconTile icon={icon} tone={tone} size={56} />
            <Stack isFlexible>
              <Text variant="sectionTitle">{t(`roles.${role}.choice`)}</Text>
            </Stack>
            <Icon name="chevron-right" />
          </Row>
          <Text color="muted">{t(`roles.${role}.description`)}</Text>
        </Card>
      ))}
    </OnboardingStep>
  );
}
