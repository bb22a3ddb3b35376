import { useSyncExternalStore } from 'react';
import { getPhoneState, type PhoneState, subscribeToPhoneState } from './phoneState';

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(subscribeToPhoneState, getPhoneState);
}
