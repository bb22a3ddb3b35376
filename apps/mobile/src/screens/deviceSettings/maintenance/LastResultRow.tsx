import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/ui';
import { formatDateTime } from '../../../utils/formatTime';
import type { JobResultNotice } from '../../../utils/jobNotice';

interface LastResultRowProps {
  result: JobResultNotice;
}

export function LastResultRow({ result: { state, message, finishedAt } }: LastResultRowProps) {
  const { t } = useTranslation('maintenance');
  const isSuccess = state === 'success';

  return (
    <Row
      icon={isSuccess ? CircleCheck : CircleAlert}
      tone={isSuccess ? 'good' : 'danger'}
      title={t('lastResult')}
      subtitle={[message, formatDateTime(finishedAt)].filter(Boolean).join('\n')}
    />
  );
}
