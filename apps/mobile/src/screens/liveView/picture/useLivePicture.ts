import { useIsFocused } from '@react-navigation/native';
import type { Device } from '@tiltwatch/contracts';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { subscribeToReconnect } from '../../../services/connectivity';
import { createLiveConnection, type PictureState } from '../../../services/live/liveConnection';

export interface LivePictureHandle extends PictureState {
  retry(): void;
  setTalking(isTalking: boolean): void;
}

/** Streams from `device` while it is online, and the calling screen is focused and in the foreground. */
export function useLivePicture(device: Pick<Device, 'id' | 'online'>): LivePictureHandle {
  const connection = useMemo(() => createLiveConnection(device.id), [device.id]);
  const pictureState = useStore(connection.store);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const shouldStream = device.online && isFocused && isForeground;

  useEffect(() => {
    if (!shouldStream) return;
    connection.start();
    const unsubscribe = subscribeToReconnect(connection.start);
    return () => {
      unsubscribe();
      connection.stop();
    };
  }, [connection, shouldStream]);

  return useMemo(
    () => ({ ...pictureState, retry: connection.start, setTalking: connection.setTalking }),
    [connection, pictureState],
  );
}
