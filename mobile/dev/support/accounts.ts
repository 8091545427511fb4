/** Creates accounts and records through the API of a dev server, for tests and screenshots. */
import { randomInt, randomUUID } from 'node:crypto';

import { createApiClient, unwrapResponse, type ApiClient } from '@/api/client';
import type {
  AgreementResponse,
  AgreementTerms,
  ApplicationResponse,
  JobCreateRequest,
  JobResponse,
  Location,
  OnboardingRequest,
  ProfileRequest,
  ReferenceTag,
} from '@/api/schema';
import { getDateInIndia, getTodayInIndia } from '@/lib/dates';

export interface Account {
  id: string;
  phone: string;
  token: string;
  api: ApiClient;
}

const SCHEDULE = { days: [1, 2, 3, 4, 5, 6], shifts: [{ startHour: 7, endHour: 9.5 }] };

export function generatePhoneNumber(): string {
  return `98${randomInt(10_000_000, 100_000_000)}`;
}

export async function fetchOtpCode(apiUrl: string, phone: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/otp-codes/${phone}`);
  return ((await response.json()) as { code: string }).code;
}

export async function markAccountIdle(apiUrl: string, phone: string): Promise<void> {
  await fetch(`${apiUrl}/dev/idle-accounts/${phone}`, { method: 'PUT' });
}

export async function signIn(apiUrl: string, phone = generatePhoneNumber()): Promise<Account> {
  const anonymousApi = createApiClient({ baseUrl: apiUrl, token: null });
  await unwrapResponse(anonymousApi.POST('/auth/otp/request', { body: { phone } }));
  const body = { phone, code: await fetchOtpCode(apiUrl, phone) };
  const { token } = await unwrapResponse(anonymousApi.POST('/auth/otp/verify', { body }));
  const api = createApiClient({ baseUrl: apiUrl, token });
  const { id } = await unwrapResponse(api.GET('/me'));
  return { id, phone, token, api };
}

export async function createAccount(
  apiUrl: string,
  details: Pick<OnboardingRequest, 'role' | 'displayName' | 'location'>,
): Promise<Account> {
  const account = await signIn(apiUrl);
  const body: OnboardingRequest = {
    language: 'en',
    areaLabel: 'Koramangala, Bengaluru',
    hasAcceptedTerms: true,
    ...details,
  };
  await unwrapResponse(account.api.PUT('/me/onboarding', { body }));
  return account;
}

export async function saveProfile(
  { api }: Account,
  overrides: Partial<ProfileRequest> = {},
): Promise<void> {
  const body: ProfileRequest = {
    categories: ['cook'],
    skills: ['south_indian'],
    experienceYears: 6,
    spokenLanguages: ['kn', 'hi'],
    availability: SCHEDULE,
    expectedPay: 11000,
    payPeriod: 'month',
    radiusKm: 5,
    ...overrides,
  };
  await unwrapResponse(api.PUT('/me/professional-profile', { body }));
}

/** Posts a job, by default at the homeowner's home. */
export async function createJob(
  { api }: Account,
  overrides: Partial<JobCreateRequest> = {},
): Promise<JobResponse> {
  const { location } = await unwrapResponse(api.GET('/me'));
  const body: JobCreateRequest = {
    id: randomUUID(),
    category: 'cook',
    title: 'Cook for a family of four',
    description: 'Breakfast and lunch boxes, six days a week.',
    budgetMin: 9000,
    budgetMax: 12000,
    payPeriod: 'month',
    schedule: SCHEDULE,
    location: location as Location,
    areaLabel: 'Koramangala, Bengaluru',
    addressLine: '12 Jacaranda Lane',
    ...overrides,
  };
  return unwrapResponse(api.POST('/jobs', { body }));
}

export function createApplication({ api }: Account, jobId: string): Promise<ApplicationResponse> {
  return unwrapResponse(
    api.POST('/jobs/{id}/applications', { params: { path: { id: jobId } }, body: {} }),
  );
}

export async function sendOffer(
  { api }: Account,
  applicationId: string,
  overrides: Partial<AgreementTerms> = {},
): Promise<AgreementResponse> {
  const id = randomUUID();
  const startDate = getDateInIndia(7);
  const terms: AgreementTerms = {
    salary: 11000,
    payPeriod: 'month',
    workingDays: SCHEDULE.days,
    dailyHours: 2.5,
    weeklyOffs: [7],
    paidHolidaysPerYear: 12,
    startDate,
    specialTerms: '',
    ...overrides,
  };
  await unwrapResponse(api.POST('/agreements', { body: { id, applicationId, terms } }));
  return unwrapResponse(api.POST('/agreements/{id}/send', { params: { path: { id } } }));
}

export function acceptOffer({ api }: Account, id: string): Promise<AgreementResponse> {
  return unwrapResponse(api.POST('/agreements/{id}/accept', { params: { path: { id } } }));
}

export function endAgreement(
  { api }: Account,
  id: string,
  endDate: string = getTodayInIndia(),
): Promise<AgreementResponse> {
  const body = { endDate, reason: 'moving' } as const;
  return unwrapResponse(api.POST('/agreements/{id}/end', { params: { path: { id } }, body }));
}

export async function writeReference(
  { api }: Account,
  id: string,
  tags: ReferenceTag[],
): Promise<void> {
  await unwrapResponse(
    api.POST('/agreements/{id}/references', {
      params: { path: { id } },
      body: { tags, wouldWorkAgain: true },
    }),
  );
}
