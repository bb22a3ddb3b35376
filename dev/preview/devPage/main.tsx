import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { updatePhoneState } from '../phoneState';
import { renderRoot } from '../renderRoot';
import { DevPage } from './DevPage';
import './devPage.css';

// A reload may have interrupted the timer that takes a label away from the scanner.
updatePhoneState({ cameraImageUrl: null });
renderRoot(
  'dev-page',
  <QueryClientProvider client={new QueryClient()}>
    <DevPage />
  </QueryClientProvider>,
);
