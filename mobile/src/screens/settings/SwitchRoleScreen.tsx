import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useRoleStatus, useSwitchRole } from '@/hooks/use-account';
import { useCurrentUser } from '@/hooks/use-user';
import type { ScreenProps } from '@/navigation/types';

export function SwitchRoleScreen({ navigation }: ScreenProps<'SwitchRole'>): ReactNode {
  const { t } = useTranslation();
  const isHomeowner = useCurrentUser().role === 'homeowner';
  const newRole = isHomeowner ? 'professional' : 'homeowner';
  const listTab = isHomeowner ? 'MyJobs' : 'MyApplications';
  const query = useRoleStatus();
  const switchRole = useSwitchRole(newRole);
  return (
    <Screen title={t(`roles.${newRole}.switchTo`)}>
      <QueryView query={query}>
        {({ openJobCount, activeApplicationCount }) => (
          <ScrollBody
            footer={
              openJobCount + activeApplicationCount > 0 ? (
                <Button
                  label={t(`tabs.${listTab}`)}
                  onPress={() => navigation.popTo('Tabs', { screen: listTab })}
                />
              ) : (
                <ActionButton icon="repeat" label={t('switchRole.confirm')} mutation={switchRole} />
              )
            }
          >
            <EmptyState
              icon={isHomeowner ? 'briefcase' : 'home'}
              title={t(`roles.${newRole}.choice`)}
              message={t('switchRole.message')}
            />
            {openJobCount > 0 && (
              <Notice
                tone="amber"
                message={t('switchRole.closeJobsFirst', { number: openJobCount })}
              />
            )}
            {activeApplicationCount > 0 && (
              <Notice
                tone="amber"
                message={t('switchRole.withdrawFirst', { number: activeApplicationCount })}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
