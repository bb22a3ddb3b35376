import { AxiosError } from 'axios';
import type { RequestErrorCode } from './requestError';

/** The message of OkHttp's call timeout, which React Native reports as a network error. */
const ANDROID_TIMEOUT_MESSAGE = 'timeout';
const CERTIFICATE_MESSAGE_PATTERN = /certificate|certpath|not verified/i;

/** Classifies a request that got no reply. It must have set `clarifyTimeoutError`. */
export function classifyTransportError(error: AxiosError): RequestErrorCode {
  if (error.code === AxiosError.ERR_CANCELED) return 'cancelled';

  // axios does not type `request`.
  const request = error.request as XMLHttpRequest | undefined;
  // React Native puts the system's error text in `responseText`, and leaves `response` empty.
  const nativeMessage = request?.responseText ?? '';
  if (error.code === AxiosError.ETIMEDOUT || nativeMessage === ANDROID_TIMEOUT_MESSAGE)
    return 'timeout';
  return CERTIFICATE_MESSAGE_PATTERN.test(nativeMessage) ? 'untrusted_certificate' : 'unreachable';
}
