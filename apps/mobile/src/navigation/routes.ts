import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { Recording } from '@tiltwatch/contracts';

export type TabParams = {
  Devices: undefined;
  Alarms: undefined;
  Media: undefined;
  Account: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LiveView: { deviceId: string };
  DeviceSettings: { deviceId: string; isNewDevice?: boolean };
  AddDevice: undefined;
  StatusOverview: undefined;
  /** The screen sets `deviceId` once the alarm has loaded. */
  AlarmDetail: { alarmId: string; deviceId?: string };
  PhotoViewer: { photoId: string; deviceId: string };
  RecordingPlayer: { recording: Recording };
};

export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export const useAppNavigation = useNavigation<StackNavigationProp<StackParams>>;
