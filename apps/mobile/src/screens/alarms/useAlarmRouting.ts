import { useEffect } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { getPlatform } from '../../platform';

/** Opens the alarm of a tapped notification. The notifier holds a tap until this hook mounts. */
export function useAlarmRouting(): void {
  const navigation = useAppNavigation();
  useEffect(
    () =>
      getPlatform().notifier.onAlarmOpened((alarmId) =>
        navigation.navigate('AlarmDetail', { alarmId }),
      ),
    [navigation],
  );
}
