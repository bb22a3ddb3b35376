import { useDevice } from '../../hooks/useDevices';
import type { ScreenProps } from '../../navigation/routes';
import { LiveViewLayout } from './layout/LiveViewLayout';
import { MissingDevice } from './MissingDevice';

export function LiveViewScreen({ route }: ScreenProps<'LiveView'>) {
  const device = useDevice(route.params.deviceId);
  return device ? <LiveViewLayout key={device.id} device={device} /> : <MissingDevice />;
}
