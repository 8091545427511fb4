import { useState, type ReactNode } from 'react';

import type { PartyResponse } from '@/api/schema';
import { useCurrentUser } from '@/hooks/use-user';

import { ReportSheet } from './ReportSheet';
import { Button } from './ui/Button';

interface ReportButtonProps {
  label: string;
  user: PartyResponse;
  jobId?: string;
}

export function ReportButton({ label, user, jobId }: ReportButtonProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (useCurrentUser().id === user.id) return null;
  return (
    <>
      <Button variant="ghost" icon="flag" label={label} onPress={() => setIsSheetVisible(true)} />
      <ReportSheet
        user={user}
        jobId={jobId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
