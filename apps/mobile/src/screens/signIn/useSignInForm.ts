import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError, hasErrorCode } from '../../services/requestError';
import { sessionStore, signIn } from '../../services/session';
import { parseServerAddress } from '../../utils/serverAddress';

type FieldName = 'address' | 'username' | 'password';

export function useSignInForm() {
  const { t } = useTranslation('signIn');
  const [values, setValues] = useState(() => ({
    address: sessionStore.getState().rememberedServerUrl,
    username: '',
    password: '',
  }));
  const [fieldErrors, setFieldErrors] = useState<Partial<Record<FieldName, string>>>({});
  const { address, username, password } = values;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (serverUrl: string) => signIn(serverUrl, { username, password }),
  });

  function submitForm(): void {
    const { serverUrl, problem } = parseServerAddress(address);
    setFieldErrors({
      address: problem && t(`address.${problem}`),
      username: username.trim() ? undefined : t('usernameMissing'),
      password: password ? undefined : t('passwordMissing'),
    });
    if (serverUrl && username.trim() && password && !isPending) mutate(serverUrl);
  }

  function getFieldProps(name: FieldName) {
    return {
      value: values[name],
      error: fieldErrors[name],
      onChangeText(text: string) {
        setValues((current) => ({ ...current, [name]: text }));
        setFieldErrors((current) => ({ ...current, [name]: undefined }));
      },
    };
  }

  return {
    getFieldProps,
    submitForm,
    isPending,
    errorMessage:
      error && (hasErrorCode(error, 'unreachable') ? t('unreachable') : describeError(error)),
    canRetry: hasErrorCode(
      error,
      'unreachable',
      'timeout',
      'service_unavailable',
      'internal_error',
    ),
  };
}
