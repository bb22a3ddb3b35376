export type ListName = 'devices' | 'alarms' | 'recordings' | 'photos' | 'timelapse' | 'status';
