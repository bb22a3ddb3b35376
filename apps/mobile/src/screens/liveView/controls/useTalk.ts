import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { getPlatform } from '../../../platform';
import { streamTalk } from '../../../services/talk';
import { showCommandError } from '../showCommandError';

type TalkOutcome = 'finished' | 'interrupted' | 'permissionDenied' | 'releasedEarly';

/** Talks through the device for as long as `isHeld` is true. */
export function useTalk(
  deviceId: string,
  isHeld: boolean,
  onTalkingChange: (isTalking: boolean) => void,
) {
  const { t } = useTranslation('controls');
  const [connectedPress, setConnectedPress] = useState<AbortSignal | null>(null);

  const talk = useMutation({
    async mutationFn(releaseSignal: AbortSignal): Promise<TalkOutcome> {
      const permission = await getPlatform().permissions.requestPermission('microphone');
      if (permission !== 'granted') return 'permissionDenied';
      // The system's permission dialog ends the first press.
      if (releaseSignal.aborted) return 'releasedEarly';
      await streamTalk({
        deviceId,
        releaseSignal,
        onConnect: () => setConnectedPress(releaseSignal),
      });
      return releaseSignal.aborted ? 'finished' : 'interrupted';
    },
    onSuccess(outcome) {
      if (outcome === 'releasedEarly') showToast(t('talk.holdHint'));
      if (outcome === 'interrupted') showToast(t('talk.interrupted'), 'danger');
    },
    onError: showCommandError,
  });
  const { mutate: startTalk } = talk;
  const isTalking = isHeld && talk.isPending;

  useEffect(() => {
    if (!isHeld) return;
    const press = new AbortController();
    startTalk(press.signal);
    return () => press.abort();
  }, [isHeld, startTalk]);

  useEffect(() => {
    onTalkingChange(isTalking);
    return () => onTalkingChange(false);
  }, [isTalking, onTalkingChange]);

  return {
    isConnected: isTalking && connectedPress === talk.variables,
    isPermissionDenied: talk.data === 'permissionDenied',
    dismissExplanation: talk.reset,
  };
}
