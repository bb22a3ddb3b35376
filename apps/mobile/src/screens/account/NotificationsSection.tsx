import { useMutation } from '@tanstack/react-query';
import { alarmTypeSchema, type AlarmType } from '@tiltwatch/contracts';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InlineError, Section, ToggleRow } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getPlatform } from '../../platform';
import {
  preferenceStore,
  setAlarmTypeEnabled,
} from '../../services/alarms/notificationPreferences';
import { describeError } from '../../services/requestError';
import { ALARM_TYPE_ICONS } from '../alarms/alarmTypeIcons';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

export function NotificationsSection() {
  const { t } = useTranslation('notifications');
  const isOffline = useIsOffline();
  const { alarmTypes } = useStore(preferenceStore);
  const change = useMutation({
    mutationFn: ({ type, isEnabled }: { type: AlarmType; isEnabled: boolean }) =>
      setAlarmTypeEnabled(type, isEnabled),
  });

  return (
    <>
      {alarmTypes.length > 0 && <NotificationPermissionBanner />}
      <Section
        title={t('title')}
        footnote={t(getPlatform().backgroundService ? 'backgroundNote' : 'foregroundOnlyNote')}
      >
        {alarmTypeSchema.options.map((type) => (
          <ToggleRow
            key={type}
            icon={ALARM_TYPE_ICONS[type]}
            title={t(`types.${type}.title`)}
            subtitle={t(`types.${type}.subtitle`)}
            value={alarmTypes.includes(type)}
            loading={change.isPending && change.variables.type === type}
            disabled={isOffline}
            onChange={(isEnabled) => change.mutate({ type, isEnabled })}
          />
        ))}
      </Section>
      <InlineError message={change.error && describeError(change.error)} />
    </>
  );
}
