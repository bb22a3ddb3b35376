import { useMutation } from '@tanstack/react-query';
import { nameSchema } from '@tiltwatch/contracts';
import { spacing } from '@tiltwatch/design-tokens';
import Cctv from 'lucide-react-native/icons/cctv';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Field, IconTile, Pill } from '../../components/ui';
import { useIsOffline } from '../../hooks/useIsOffline';
import { storeDevice } from '../../services/deviceList';
import { queryClient } from '../../services/queryCache';
import { getNameError } from '../../utils/nameError';
import { createDeviceRegistration } from './deviceRegistration';
import { PairingError } from './PairingError';
import type { PairingMatch } from './useCodeLookup';

const MUTATION_KEY = ['registerDevice'];

interface NameStepProps {
  match: PairingMatch;
  name: string;
  onChangeName: (name: string) => void;
  onChangeCode: () => void;
  onRegistered: (deviceId: string) => void;
}

export function NameStep({ match, name, onChangeName, onChangeCode, onRegistered }: NameStepProps) {
  const { t } = useTranslation('addDevice');
  const isOffline = useIsOffline();
  const [registration] = useState(() => createDeviceRegistration(match));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: registration.registerDevice,
    onSuccess: storeDevice,
  });
  const nameError = getNameError(name);

  function submitName() {
    setHasSubmitted(true);
    // The second tap of a double tap can arrive before isPending has rendered.
    if (nameError || queryClient.isMutating({ mutationKey: MUTATION_KEY })) return;
    mutate(nameSchema.parse(name), { onSuccess: (device) => onRegistered(device.id) });
  }

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.camera}>
          <IconTile icon={Cctv} large />
          <View style={styles.model}>
            <Pill icon={Check} tone="good" label={t('name.found')} />
            <AppText role="heading" aria-level={2} variant="title">
              {match.model}
            </AppText>
          </View>
        </View>
        <Field
          label={t('name.label')}
          hint={t('name.hint')}
          error={hasSubmitted ? nameError : null}
          value={name}
          onChangeText={onChangeName}
          onSubmitEditing={submitName}
          autoFocus
          selectTextOnFocus
          autoComplete="off"
          returnKeyType="done"
        />
        <PairingError error={error} onRetry={submitName} />
        <Button
          label={t('name.submit')}
          loading={isPending}
          disabled={isOffline}
          onPress={submitName}
        />
      </Card>
      <Button
        label={t('name.changeCode')}
        variant="ghost"
        disabled={isPending}
        onPress={onChangeCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  camera: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  model: { flex: 1, gap: spacing.xs },
});
