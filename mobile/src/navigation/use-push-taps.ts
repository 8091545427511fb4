import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { z } from 'zod';

import { useMarkNotificationsRead } from '@/hooks/use-notifications';
import { useServices } from '@/providers/services-context';

import { getNotificationRoute } from './notification-links';

const pushDataSchema = z.object({
  id: z.string(),
  kind: z.string(),
  refId: z.guid().nullable().catch(null),
});

/** Opens the screen that a tapped push is about, from a cold start too. */
export function usePushTaps(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();

  useEffect(
    () =>
      push.subscribeToTaps((pushData) => {
        const { data } = pushDataSchema.safeParse(pushData);
        if (!data) return;
        markRead({ ids: [data.id] });
        // `navigate` would replace an open screen of the same name, and discard its input.
        navigation.dispatch(StackActions.push(...getNotificationRoute(data.kind, data.refId)));
      }),
    [push, navigation, markRead],
  );
}
