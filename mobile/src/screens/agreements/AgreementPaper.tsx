import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AgreementResponse, PartyResponse } from '@/api/schema';
import { Row, Stack } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { describeTerms, formatAddress } from '@/lib/agreements';
import { ColorSchemeContext, createThemedStyles, RADIUS, SPACING } from '@/theme';

import { SignatureBox } from './SignatureBox';

/** A stored agreement, or the editor's preview of one. */
type PaperAgreement = Pick<AgreementResponse, 'jobTitle' | 'terms' | 'isProfessionalVerified'> &
  Partial<
    Pick<
      AgreementResponse,
      'addressLine' | 'areaLabel' | 'homeownerSignedAt' | 'professionalSignedAt'
    >
  > & { homeowner: PartyResponse; professional: PartyResponse };

/** Shows an agreement as a white sheet of paper, in dark mode too. */
export function AgreementPaper({ agreement }: { agreement: PaperAgreement }): ReactNode {
  return (
    <ColorSchemeContext value="light">
      <PaperContent agreement={agreement} />
    </ColorSchemeContext>
  );
}

function PaperContent({ agreement }: { agreement: PaperAgreement }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const address = formatAddress(agreement);
  return (
    <Stack gap="md" style={styles.paper}>
      <Stack>
        <Text variant="sectionTitle" color="blue" role="heading">
          {t('agreement.title')}
        </Text>
        <Text color="secondary">{agreement.jobTitle}</Text>
      </Stack>
      {describeTerms(agreement.terms).map(({ name, text }) => (
        <PaperLine key={name} label={t(`terms.${name}`)} text={text} />
      ))}
      {address !== '' && <PaperLine label={t('job.address')} text={address} />}
      <SignatureBox
        role="homeowner"
        party={agreement.homeowner}
        signedAt={agreement.homeownerSignedAt}
      />
      <SignatureBox
        role="professional"
        party={agreement.professional}
        isVerified={agreement.isProfessionalVerified}
        signedAt={agreement.professionalSignedAt}
      />
      <Text variant="caption" color="muted">
        {t('privacy.money')}
      </Text>
    </Stack>
  );
}

function PaperLine({ label, text }: { label: string; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible canWrap justify="space-between" style={styles.line}>
      <Text color="muted">{label}</Text>
      <Text variant="bodyStrong">{text}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paper: {
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.small,
    backgroundColor: colors.paper,
  },
  line: { rowGap: 0, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.tint.muted },
}));
