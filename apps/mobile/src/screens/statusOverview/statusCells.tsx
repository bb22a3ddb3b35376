import { hasCapability, isBatteryLow, type Device } from '@tiltwatch/contracts';
import { useTranslation } from 'react-i18next';
import { BatteryIndicator, SignalIndicator } from '../../components/device';
import { AppText, Pill } from '../../components/ui';
import { hasSdError, hasWeakSignal } from './deviceProblems';

export interface CellProps {
  device: Device;
}

export function NameCell({ device }: CellProps) {
  const { t } = useTranslation('statusOverview');

  return (
    <>
      <AppText variant="bodyStrong">{device.name}</AppText>
      {hasSdError(device) && <Pill tone="warning" label={t('sdError')} />}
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
      {isBatteryLow(device) && <Pill tone="warning" label={t('devices:battery.low')} />}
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
      {hasWeakSignal(device) && (
        <AppText variant="small" tone="warning">
          {t('weakSignal')}
        </AppText>
      )}
    </>
  );
}
