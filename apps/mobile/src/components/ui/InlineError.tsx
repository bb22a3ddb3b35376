import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface InlineErrorProps {
  /** Nothing renders while this is null, undefined or empty. */
  message: string | null | undefined;
  onRetry?: () => void;
}

export function InlineError({ message, onRetry }: InlineErrorProps) {
  const { t } = useTranslation('ui');
  if (!message) return null;

  return (
    <Banner
      tone="danger"
      title={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
