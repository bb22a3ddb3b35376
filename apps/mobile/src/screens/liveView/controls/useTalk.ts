import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { getPlatform } from '../../../platform';
import { describeError } from '../../../services/requestError';
import { streamTalk } from '../../../services/talk';

/** Talks through the device for as long as `isHeld` is true. */
export function useTalk(
  deviceId: string,
  isHeld: boolean,
  onTalkingChange: (isTalking: boolean) => void,
) {
  const { t } = useTranslation('controls');
  const [isConnected, setIsConnected] = useState(false);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  const markEnded = useEffectEvent(() => {
    setIsConnected(false);
    onTalkingChange(false);
  });

  const runTalk = useEffectEvent(async (releaseSignal: AbortSignal) => {
    const permission = await getPlatform().permissions.requestPermission('microphone');
    if (permission !== 'granted') return setIsPermissionDenied(true);
    if (releaseSignal.aborted) return showToast(t('talk.holdHint'));

    onTalkingChange(true);
    await streamTalk({ deviceId, releaseSignal, onConnect: () => setIsConnected(true) });
    if (!releaseSignal.aborted) showToast(t('talk.interrupted'), 'danger');
  });

  useEffect(() => {
    if (!isHeld) return;
    const press = new AbortController();
    press.signal.addEventListener('abort', () => markEnded());
    runTalk(press.signal)
      .catch((error: unknown) => showToast(describeError(error), 'danger'))
      .finally(() => press.abort());
    return () => press.abort();
  }, [isHeld]);

  return {
    isConnected,
    isPermissionDenied,
    dismissExplanation: () => setIsPermissionDenied(false),
  };
}
