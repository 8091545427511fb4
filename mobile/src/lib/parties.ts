import { t } from 'i18next';

import type { PartyResponse } from '@/api/schema';

export function formatPartyName({ displayName }: Pick<PartyResponse, 'displayName'>): string {
  return displayName ?? t('common.deletedUser');
}
