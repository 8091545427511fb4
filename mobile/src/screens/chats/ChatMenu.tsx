import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import type { ConversationResponse } from '@/api/schema';
import { ReportSheet } from '@/components/ReportSheet';
import { showErrorToast } from '@/components/show-error-toast';
import type { SheetProps } from '@/components/ui/BottomSheet';
import { useConfirm } from '@/components/ui/ConfirmProvider';
import { Stack } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { useBlockUser } from '@/hooks/use-moderation';
import { formatPartyName } from '@/lib/parties';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { useCloseOnBack } from './use-close-on-back';

/** Not a `BottomSheet`: both actions open one, and iOS presents one modal at a time. */
export function ChatMenu({
  conversation,
  isVisible,
  onClose,
}: SheetProps & { conversation: ConversationResponse }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const { otherParty, jobId, isBlockedByMe } = conversation;
  const blockUser = useBlockUser(otherParty.id);
  const [isReportVisible, setIsReportVisible] = useState(false);
  useCloseOnBack(isVisible, onClose);

  function openReport(): void {
    onClose();
    setIsReportVisible(true);
  }

  async function confirmBlock(): Promise<void> {
    onClose();
    const isConfirmed = await confirm({
      title: t('block.title', { name: formatPartyName(otherParty) }),
      message: t('block.message'),
      confirmLabel: t('block.action'),
      isDestructive: true,
    });
    if (isConfirmed) blockUser.mutate(undefined, { onError: showErrorToast });
  }

  return (
    <>
      {isVisible && (
        <>
          <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
          <Stack gap="xs" style={styles.menu}>
            <ListRow icon="flag" tone="amber" title={t('report.action')} onPress={openReport} />
            {!isBlockedByMe && (
              <ListRow icon="slash" tone="red" title={t('block.action')} onPress={confirmBlock} />
            )}
          </Stack>
        </>
      )}
      <ReportSheet
        user={otherParty}
        jobId={jobId}
        isVisible={isReportVisible}
        onClose={() => setIsReportVisible(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: {
    position: 'absolute',
    top: SPACING.xs,
    end: SPACING.sm,
    width: 240,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
    boxShadow: `0 8px 24px -8px ${colors.backdrop}`,
  },
}));
