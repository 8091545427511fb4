import { useMutation } from '@tanstack/react-query';
import { getFixedT, loadLanguages } from 'i18next';

import type { AgreementResponse } from '@/api/schema';
import { buildAgreementHtml } from '@/lib/agreement-html';
import { useServices } from '@/providers/services-context';

import type { Mutation } from './types';

/** Builds the PDF on the phone, so that it works offline. */
export function useShareAgreement(agreement: AgreementResponse): Mutation<void> {
  const { documentExport } = useServices();
  return useMutation({
    async mutationFn() {
      const languages = [agreement.homeowner.language, agreement.professional.language];
      await loadLanguages(languages);
      const html = buildAgreementHtml(
        agreement,
        languages.map((language) => getFixedT(language)),
      );
      await documentExport.sharePdf(`aangan-agreement-${agreement.id.slice(0, 8)}.pdf`, html);
    },
  });
}
