import type { ScreenProps } from '../../navigation/routes';
import { ClipPlayer } from './recordings/ClipPlayer';
import { useDeviceName } from './useDeviceName';

export function RecordingPlayerScreen({ route }: ScreenProps<'RecordingPlayer'>) {
  const { recording } = route.params;
  const deviceName = useDeviceName(recording.deviceId);

  // The device has left the account, and `useDeviceMembership` is closing this screen.
  if (!deviceName) return null;
  return <ClipPlayer key={recording.id} recording={recording} deviceName={deviceName} />;
}
