import { t, type TFunction } from 'i18next';

import type { PartyResponse } from '@/api/schema';

export function formatPartyName(
  { displayName }: Pick<PartyResponse, 'displayName'>,
  translate: TFunction = t,
): string {
  return displayName ?? translate('common.deletedUser');
}
