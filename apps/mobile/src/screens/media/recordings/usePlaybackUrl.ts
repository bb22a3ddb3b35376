import { useMutation } from '@tanstack/react-query';
import { endpoints } from '@tiltwatch/contracts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi, resolveUrl } from '../../../services/api';
import { describeError } from '../../../services/requestError';

// The server replies once it has the whole clip, which may come over a camera's weak Wi-Fi.
const PREPARE_TIMEOUT_MS = 120_000;
const MIN_RENEWAL_INTERVAL_MS = 180_000;

/** Asks for a fresh URL, because the one in a list that has been open for long has expired. */
export function usePlaybackUrl(recordingId: string) {
  const { t } = useTranslation('media');
  const [hasPlayerFailed, setHasPlayerFailed] = useState(false);
  const {
    mutate: requestUrl,
    data,
    error,
    submittedAt,
  } = useMutation({
    mutationFn: () =>
      callApi(endpoints.preparePlayback, {
        params: { recordingKey: recordingId },
        timeoutMs: PREPARE_TIMEOUT_MS,
      }),
  });

  useEffect(() => requestUrl(), [requestUrl]);

  function renewUrl() {
    setHasPlayerFailed(false);
    requestUrl();
  }

  function handlePlayerError() {
    // The URL also expires during a long pause. A fresh one that fails has another cause.
    if (Date.now() - submittedAt >= MIN_RENEWAL_INTERVAL_MS) renewUrl();
    else setHasPlayerFailed(true);
  }

  const playerErrorMessage = hasPlayerFailed ? t('recordings.playerError') : null;
  return {
    url: data && !hasPlayerFailed ? resolveUrl(data.playbackUrl) : null,
    errorMessage: error ? describeError(error) : playerErrorMessage,
    renewUrl,
    handlePlayerError,
  };
}
