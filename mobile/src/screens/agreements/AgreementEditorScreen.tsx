import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AgreementTerms } from '@/api/schema';
import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Row } from '@/components/ui/Layout';
import { showToast } from '@/components/ui/ToastHost';
import { useOfferSource, useSaveOffer, type OfferSource } from '@/hooks/use-agreements';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useCurrentUser } from '@/hooks/use-user';
import { formatPay } from '@/lib/format-pay';
import type { ScreenProps } from '@/navigation/types';

import { AgreementPaper } from './AgreementPaper';
import { OfferHeading } from './OfferHeading';
import { createTermsFormSchema, createTermsValues } from './terms-form';
import { TermsFields } from './TermsFields';

export function AgreementEditorScreen({ route }: ScreenProps<'AgreementEditor'>): ReactNode {
  const { t } = useTranslation();
  const query = useOfferSource(route.params.applicationId);
  return (
    <Screen
      title={
        query.data?.application.status === 'hired' ? t('amendment.start') : t('applicants.offer')
      }
    >
      <QueryView query={query}>{(source) => <OfferForm source={source} />}</QueryView>
    </Screen>
  );
}

function OfferForm({ source }: { source: OfferSource }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const user = useCurrentUser();
  const { job, professional } = source.application;
  const saveOffer = useSaveOffer(source.application);
  const form = useForm({
    resolver: zodResolver(createTermsFormSchema(source)),
    defaultValues: createTermsValues(source),
  });
  const [previewTerms, setPreviewTerms] = useState<AgreementTerms>();
  const disableGuard = useDiscardGuard(form.formState.isDirty);
  const isSending = saveOffer.isPending && saveOffer.variables.shouldSend;

  function saveTerms(terms: AgreementTerms, shouldSend: boolean): void {
    saveOffer.mutate(
      { terms, shouldSend },
      {
        onSuccess({ id }) {
          disableGuard();
          showToast(shouldSend ? t('status.sent') : t('common.saved'));
          navigation.dispatch(StackActions.popTo('Agreement', { agreementId: id }));
        },
      },
    );
  }

  const saveDraft = form.handleSubmit((terms) => saveTerms(terms, false));
  const signAndSend = form.handleSubmit(async (terms) => {
    const isConfirmed = await confirm({
      title: t('agreement.signTitle'),
      message: t('agreementEditor.signMessage', {
        name: professional.displayName,
        pay: formatPay(terms.salary, terms.payPeriod),
      }),
      confirmLabel: t('agreement.signConfirm'),
    });
    if (isConfirmed) saveTerms(terms, true);
  });

  return (
    <ScrollBody
      footer={
        <>
          <ErrorNotice error={saveOffer.error} fieldErrors={form.formState.errors} />
          <Button
            icon="edit-3"
            label={t('agreementEditor.signAndSend')}
            isPending={isSending}
            onPress={signAndSend}
          />
        </>
      }
    >
      <OfferHeading application={source.application} control={form.control} />
      <Row canWrap role="radiogroup">
        <Chip
          role="radio"
          icon="edit-2"
          label={t('common.edit')}
          isSelected={!previewTerms}
          onPress={() => setPreviewTerms(undefined)}
          style={styles.modeChip}
        />
        <Chip
          role="radio"
          icon="eye"
          label={t('agreementEditor.preview')}
          isSelected={previewTerms !== undefined}
          onPress={form.handleSubmit((terms) => setPreviewTerms(terms))}
          style={styles.modeChip}
        />
      </Row>
      {previewTerms ? (
        <AgreementPaper
          agreement={{
            terms: previewTerms,
            jobTitle: job.title,
            homeowner: user,
            professional,
            isProfessionalVerified: professional.isVerified,
          }}
        />
      ) : (
        <TermsFields form={form} job={job} />
      )}
      <Button
        variant="outline"
        icon="save"
        label={t('agreementEditor.saveDraft')}
        isPending={saveOffer.isPending && !isSending}
        onPress={saveDraft}
      />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ modeChip: { flexGrow: 1 } });
