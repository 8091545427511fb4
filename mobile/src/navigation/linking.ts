import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { z } from 'zod';

import { CATEGORIES } from '@/lib/categories';

import { JOB_GROUPS, type RootParamList } from './types';

/** The parameters of the linked screens. A link's query string can set any of them. */
const linkParamsSchema = z
  .object({
    agreementId: z.guid(),
    applicationId: z.guid(),
    conversationId: z.guid(),
    jobId: z.guid(),
    professionalId: z.guid(),
    category: z.enum(CATEGORIES),
    group: z.enum(JOB_GROUPS),
  })
  .partial()
  .optional();

export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['aangan://'],
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const params = state && findFocusedRoute(state)?.params;
    return linkParamsSchema.safeParse(params).success ? state : undefined;
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          MyJobs: 'my-jobs',
          MyApplications: 'my-applications',
          Chats: 'chats',
          Settings: 'settings',
        },
      },
      Notifications: 'notifications',
      PrivacyNotice: 'privacy',
      Chat: 'chats/:conversationId',
      PostJob: 'post-job',
      JobDetail: 'jobs/:jobId',
      Applicants: 'jobs/:jobId/applicants',
      ProfessionalSearch: 'nearby/:category',
      ProfessionalProfile: 'professionals/:professionalId',
      ProfileEditor: 'profile',
      MyWeek: 'week',
      Kyc: 'verify',
      AccountDetails: 'settings/details',
      PushSettings: 'settings/push',
      BlockedUsers: 'settings/blocked',
      SwitchRole: 'settings/role',
      DeleteAccount: 'settings/delete',
      Agreements: 'agreements',
      Agreement: 'agreements/:agreementId',
      AgreementEditor: 'applications/:applicationId/offer',
    },
  },
};
