import { hasCapability, isBatteryLow, type Device } from '@tiltwatch/contracts';
import { useTranslation } from 'react-i18next';
import { BatteryIndicator, SignalIndicator } from '../../components/device';
import { AppText } from '../../components/ui';
import { hasSdError, hasWeakSignal } from './deviceProblems';

export interface CellProps {
  device: Device;
}

function ProblemText({ text }: { text: string }) {
  return (
    <AppText variant="small" tone="warning">
      {text}
    </AppText>
  );
}

export function NameCell({ device }: CellProps) {
  const { t } = useTranslation('statusOverview');

  return (
    <>
      <AppText variant="bodyStrong">{device.name}</AppText>
      {hasSdError(device) && <ProblemText text={t('sdError')} />}
    </>
  );
}

export function BatteryCell({ device }: CellProps) {
  const { t } = useTranslation(['statusOverview', 'devices']);
  if (device.batteryPct === null)
    return (
      <AppText variant="caption" tone="secondary">
        {t(hasCapability(device, 'battery') ? 'unknownBattery' : 'noBattery')}
      </AppText>
    );

  return (
    <>
      <BatteryIndicator device={device} />
      {isBatteryLow(device) && <ProblemText text={t('devices:battery.low')} />}
    </>
  );
}

export function ChargingCell({ device }: CellProps) {
  const { t } = useTranslation('statusOverview');
  if (device.batteryPct === null) return null;

  return (
    <AppText variant="caption" tone={device.charging ? 'good' : 'secondary'}>
      {t(device.charging ? 'charging' : 'notCharging')}
    </AppText>
  );
}

export function SignalCell({ device }: CellProps) {
  const { t } = useTranslation('statusOverview');

  return (
    <>
      <SignalIndicator device={device} />
      {hasWeakSignal(device) && <ProblemText text={t('weakSignal')} />}
    </>
  );
}
