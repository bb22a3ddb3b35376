import { useTranslation } from 'react-i18next';
import { Banner, InlineError } from '../../components/ui';
import { describeError, hasErrorCode } from '../../services/requestError';

interface PairingErrorProps {
  error: Error | null;
  onRetry: () => void;
}

/** A failed lookup or registration, with its next step. */
export function PairingError({ error, onRetry }: PairingErrorProps) {
  const { t } = useTranslation('addDevice');
  if (!error) return null;
  const description = describeError(error);

  if (hasErrorCode(error, 'invalid_pairing_code'))
    return <Banner tone="danger" title={description} message={t('nextStep.invalid')} />;
  if (hasErrorCode(error, 'already_registered'))
    return <Banner tone="danger" title={description} message={t('nextStep.registered')} />;

  const isRetryable = !hasErrorCode(error, 'unknown_pairing_code', 'not_permitted');
  return <InlineError message={description} onRetry={isRetryable ? onRetry : undefined} />;
}
