import { useMutation } from '@tanstack/react-query';
import { endpoints, parsePairingCode } from '@tiltwatch/contracts';
import { useRef } from 'react';
import { getPlatform } from '../../platform';
import { callApi } from '../../services/api';
import { hasErrorCode, RequestError } from '../../services/requestError';

/** A camera that is on no account, and its pairing code. */
export interface PairingMatch {
  code: string;
  model: string;
  suggestedName: string;
}

export function useCodeLookup(onMatch: (match: PairingMatch) => void) {
  const lastPayloadRef = useRef<string | null>(null);
  // Each request with an unknown code counts towards the server's rate limit, so none is repeated.
  const unknownCodesRef = useRef(new Set<string>());

  async function fetchMatch(text: string): Promise<PairingMatch> {
    const code = parsePairingCode(text);
    if (!code) throw new RequestError('invalid_pairing_code');
    if (unknownCodesRef.current.has(code)) throw new RequestError('unknown_pairing_code');
    try {
      return { code, ...(await callApi(endpoints.lookUpPairingCode, { body: { code } })) };
    } catch (error) {
      if (hasErrorCode(error, 'unknown_pairing_code')) unknownCodesRef.current.add(code);
      throw error;
    }
  }

  const { mutate, reset, isPending, error, variables } = useMutation({ mutationFn: fetchMatch });

  function lookUpCode(text: string) {
    if (!isPending) mutate(text, { onSuccess: (match) => onMatch(match) });
  }

  /** The scanner reports a payload once for every frame that contains it. */
  function handleScan(payload: string) {
    if (isPending || payload === lastPayloadRef.current) return;
    lastPayloadRef.current = payload;
    getPlatform().haptics.playSelectionFeedback();
    lookUpCode(payload);
  }

  function resetLookup() {
    lastPayloadRef.current = null;
    reset();
  }

  const retryLookup = () => lookUpCode(variables ?? '');

  return { isPending, error, lookUpCode, handleScan, retryLookup, resetLookup };
}
