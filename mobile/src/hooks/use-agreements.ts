import {
  hashKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { unwrapResponse, type ApiClient } from '@/api/client';
import type {
  AgreementPage,
  AgreementResponse,
  AgreementStatus,
  AgreementTerms,
  ApplicationResponse,
  DeclineRequest,
  EndRequest,
} from '@/api/schema';
import { useApi } from '@/providers/AuthProvider';

import type { Mutation } from './types';
import { invalidateHiringQueries, useHiringMutation } from './use-hiring-mutation';
import { usePagedQuery, useScreenQuery, type PagedQuery } from './use-screen-query';

export interface OfferSource {
  application: ApplicationResponse;
  /** The application's draft, or else its latest version. */
  baseAgreement: AgreementResponse | null;
}

interface SaveOfferVariables {
  terms: AgreementTerms;
  shouldSend: boolean;
}

function fetchAgreement(api: ApiClient, id: string): Promise<AgreementResponse> {
  return unwrapResponse(api.GET('/agreements/{id}', { params: { path: { id } } }));
}

export function useAgreements(filters: {
  status?: AgreementStatus[];
  applicationId?: string;
}): PagedQuery<AgreementPage> {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['agreements', 'list', filters],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/me/agreements', { params: { query: { ...filters, cursor } } })),
  });
}

export function useAgreement(id: string): UseQueryResult<AgreementResponse> {
  const api = useApi();
  return useScreenQuery({ queryKey: ['agreements', id], queryFn: () => fetchAgreement(api, id) });
}

/** Loads the editor's starting point. It is never cached: an old copy would hide a saved draft. */
export function useOfferSource(applicationId: string): UseQueryResult<OfferSource> {
  const api = useApi();
  return useQuery({
    queryKey: ['offer-source', applicationId],
    async queryFn() {
      const application = await unwrapResponse(
        api.GET('/applications/{id}', { params: { path: { id: applicationId } } }),
      );
      const baseId = application.draftAgreementId ?? application.latestAgreement?.id;
      return { application, baseAgreement: baseId ? await fetchAgreement(api, baseId) : null };
    },
    gcTime: 0,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}

/** Saves the terms as a draft and optionally sends it. Safe to retry after a lost response. */
export function useSaveOffer(
  application: ApplicationResponse,
): Mutation<AgreementResponse, SaveOfferVariables> {
  const api = useApi();
  const draftId = useRef(application.draftAgreementId);

  async function saveDraft(terms: AgreementTerms): Promise<AgreementResponse> {
    const id = (draftId.current ??= randomUUID());
    const stored = await unwrapResponse(
      api.POST('/agreements', { body: { id, applicationId: application.id, terms } }),
    );
    if (stored.status === 'draft' || hashKey([stored.terms]) === hashKey([terms])) return stored;
    // An earlier attempt was sent with other terms, so these become the next version.
    draftId.current = null;
    return saveDraft(terms);
  }

  return useHiringMutation('agreements', async ({ terms, shouldSend }) => {
    const draft = await saveDraft(terms);
    if (!shouldSend) return draft;
    return unwrapResponse(
      api.POST('/agreements/{id}/send', { params: { path: { id: draft.id } } }),
    );
  });
}

export function useAgreementAction(
  id: string,
  action: 'accept' | 'withdraw',
): Mutation<AgreementResponse> {
  const api = useApi();
  return useHiringMutation('agreements', () =>
    unwrapResponse(api.POST(`/agreements/{id}/${action}`, { params: { path: { id } } })),
  );
}

export function useDeclineAgreement(id: string): Mutation<AgreementResponse, DeclineRequest> {
  const api = useApi();
  return useHiringMutation('agreements', (body) =>
    unwrapResponse(api.POST('/agreements/{id}/decline', { params: { path: { id } }, body })),
  );
}

export function useEndAgreement(id: string): Mutation<AgreementResponse, EndRequest> {
  const api = useApi();
  return useHiringMutation('agreements', (body) =>
    unwrapResponse(api.POST('/agreements/{id}/end', { params: { path: { id } }, body })),
  );
}

export function useDeleteDraft(id: string): Mutation<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/agreements/{id}', { params: { path: { id } } })),
    onSettled: () => invalidateHiringQueries(queryClient),
  });
}
