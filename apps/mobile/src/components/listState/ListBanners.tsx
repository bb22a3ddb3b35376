import { ConnectionBanner } from '../ConnectionBanner';
import { InlineError } from '../ui';
import type { ListState } from './useListState';

interface ListBannersProps {
  state: ListState;
}

/** The connection banner, and the error of a failed refresh whose earlier reply is still shown. */
export function ListBanners({ state }: ListBannersProps) {
  const { kind, errorMessage, refetch } = state;
  // ListPlaceholder already explains these states.
  if (kind === 'failed' || kind === 'offlineNoCache') return null;

  return (
    <>
      <ConnectionBanner />
      <InlineError message={errorMessage} onRetry={refetch} />
    </>
  );
}
