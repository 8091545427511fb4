import type { ReactElement, ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface ConsentViewProps {
  url: string;
  /** Called when the provider's page redirects back to the app. */
  onReturn: () => void;
  renderError: () => ReactElement;
}

const RETURN_URL = 'aangan://kyc';

/** Shows an eKYC provider's page. The app injects no script, so it cannot read what is typed. */
export function ConsentView({ url, onReturn, renderError }: ConsentViewProps): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      originWhitelist={['http://*', 'https://*', 'aangan://*']}
      renderError={renderError}
      onShouldStartLoadWithRequest={(request) => {
        const isReturn = request.url.startsWith(RETURN_URL);
        if (isReturn) onReturn();
        return !isReturn;
      }}
    />
  );
}
