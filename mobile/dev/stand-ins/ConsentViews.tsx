import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { ConsentViewProps } from '@/services/ConsentView';

/** For tests: its value is the page's URL, and a press is the redirect back to the app. */
export function FakeConsentView({ url, onReturn }: ConsentViewProps): ReactNode {
  return (
    <Pressable role="button" aria-label="Consent page" aria-valuetext={url} onPress={onReturn} />
  );
}

export function BrowserConsentView({ url }: ConsentViewProps): ReactNode {
  return <iframe title="Consent page" src={url} style={{ flex: 1, border: 0 }} />;
}
