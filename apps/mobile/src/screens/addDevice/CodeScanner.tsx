import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PanelIllustration } from '../../components/illustrations';
import { EmptyCard } from '../../components/ui';
import { usePermission } from '../../hooks/usePermission';
import { Viewfinder } from './Viewfinder';

interface CodeScannerProps {
  isChecking: boolean;
  onScan: (payload: string) => void;
  onTypeCode: () => void;
}

/** The viewfinder, or the reason why the camera is not running. */
export function CodeScanner({ isChecking, onScan, onTypeCode }: CodeScannerProps) {
  const { t } = useTranslation(['addDevice', 'common', 'ui']);
  const { status, requestPermission, openSettings } = usePermission('camera');
  const [hasFailed, setHasFailed] = useState(false);

  if (status === null) return null;
  if (status === 'granted' && !hasFailed)
    return (
      <Viewfinder isChecking={isChecking} onScan={onScan} onError={() => setHasFailed(true)} />
    );
  if (status === 'undetermined')
    return (
      <EmptyCard
        illustration={<PanelIllustration subject="label" />}
        title={t('camera.explainTitle')}
        message={t('camera.explainMessage')}
        action={{ label: t('camera.start'), icon: ScanLine, onPress: requestPermission }}
      />
    );

  const problem = status === 'granted' ? 'failed' : status;
  const typeCodeAction = { label: t('typeInstead'), onPress: onTypeCode };
  const actionsByProblem = {
    denied: { label: t('common:openSettings'), onPress: openSettings },
    failed: { label: t('ui:retry'), onPress: () => setHasFailed(false) },
    unavailable: typeCodeAction,
  };
  return (
    <EmptyCard
      icon={CameraOff}
      tone="warning"
      title={t(`camera.${problem}Title`)}
      message={t(`camera.${problem}Message`)}
      action={actionsByProblem[problem]}
      secondaryAction={problem === 'unavailable' ? undefined : typeCodeAction}
    />
  );
}
