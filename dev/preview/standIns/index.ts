import { lazy } from 'react';
import { feedPushChannel } from '../../../apps/mobile/adapters/feedPushChannel';
import type { PlatformAdapters } from '../../../apps/mobile/src/platform';
import { getPhoneState } from '../phoneState';
import { scriptedPushChannel } from '../scriptedPushChannel';
import { DateTimeInput } from './DateTimeInput';
import { display, haptics, permissions, photoLibrary, sharing, tokenStorage } from './device';
import { microphone } from './microphone';
import { backgroundService, notifier } from './notifications';
import { openSocket } from './openSocket';
import { Pager } from './Pager';
import { RefreshControl } from './RefreshControl';
import { VideoPlayer } from './VideoPlayer';
import { webRtc } from './webRtc';
import './standIns.css';

const QrScanner = lazy(async () => ({ default: (await import('./QrScanner')).QrScanner }));

export function createStandIns(): PlatformAdapters {
  const { pushChannel, hasBackgroundService } = getPhoneState();
  return {
    tokenStorage,
    permissions,
    display,
    haptics,
    sharing,
    photoLibrary,
    microphone,
    openSocket,
    pushChannel: pushChannel === 'scripted' ? scriptedPushChannel : feedPushChannel,
    notifier,
    backgroundService: hasBackgroundService ? backgroundService : null,
    webRtc,
    VideoPlayer,
    QrScanner,
    Pager,
    DateTimeInput,
    RefreshControl,
  };
}
