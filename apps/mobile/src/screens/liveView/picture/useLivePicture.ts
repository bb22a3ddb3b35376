import type { Device } from '@tiltwatch/contracts';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { subscribeToReconnect } from '../../../services/connectivity';
import {
  createLiveConnection,
  type LiveConnection,
  type PictureState,
} from '../../../services/live/liveConnection';

export interface LivePictureHandle extends Pick<PictureState, 'state' | 'hasSound'> {
  /** For `LivePicture`, which follows each source without re-rendering the screen around it. */
  connection: LiveConnection;
}

/** Streams from `device` while it is online, and the calling screen is focused and in the foreground. */
export function useLivePicture(device: Pick<Device, 'id' | 'online'>): LivePictureHandle {
  const connection = useMemo(() => createLiveConnection(device.id), [device.id]);
  const isScreenVisible = useIsScreenVisible();
  const shouldStream = device.online && isScreenVisible;
  const summary = useStore(
    connection.store,
    useShallow(({ state, hasSound }) => ({
      // The effect below is about to connect. Reporting that now saves a render of the screen.
      state: shouldStream && state === 'stopped' ? 'connecting' : state,
      hasSound,
    })),
  );

  useEffect(() => {
    if (!shouldStream) return;
    connection.start();
    const unsubscribe = subscribeToReconnect(connection.start);
    return () => {
      unsubscribe();
      connection.stop();
    };
  }, [connection, shouldStream]);

  return { ...summary, connection };
}
