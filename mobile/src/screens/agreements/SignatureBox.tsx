import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartyResponse, Role } from '@/api/schema';
import { VerificationPill } from '@/components/StatusPill';
import { IconLine } from '@/components/ui/IconLine';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatTimestamp } from '@/lib/dates';
import { formatPartyName } from '@/lib/parties';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface SignatureBoxProps {
  role: Role;
  party: PartyResponse;
  isVerified?: boolean;
  signedAt: string | null | undefined;
}

export function SignatureBox({ role, party, isVerified, signedAt }: SignatureBoxProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack accessible style={[styles.box, signedAt ? styles.signed : styles.unsigned]}>
      <Text variant="caption" color="muted">
        {t(`roles.${role}.name`)}
      </Text>
      <Row canWrap>
        <Text variant="cardTitle">{formatPartyName(party)}</Text>
        {isVerified !== undefined && <VerificationPill isVerified={isVerified} />}
      </Row>
      {signedAt ? (
        <IconLine
          icon="check-circle"
          color="green"
          text={t('agreement.signedAt', { time: formatTimestamp(signedAt) })}
        />
      ) : (
        <IconLine icon="edit-3" color="muted" text={t('agreement.notSigned')} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.field },
  unsigned: { borderStyle: 'dashed', borderColor: colors.fieldOutline },
  signed: { borderColor: colors.foreground.green, backgroundColor: colors.tint.green },
}));
