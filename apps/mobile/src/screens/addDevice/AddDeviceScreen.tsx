import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ChildHeader, EmptyCard, Screen } from '../../components/ui';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useCanManage } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { CodeStep, type CodeDraft } from './CodeStep';
import { NameStep } from './NameStep';
import type { PairingMatch } from './useCodeLookup';

// A label that is still in view would otherwise reopen the name step at once.
const RESCAN_DELAY_MS = 2000;

export function AddDeviceScreen({ navigation }: ScreenProps<'AddDevice'>) {
  const { t } = useTranslation(['addDevice', 'errors']);
  const canManage = useCanManage();
  const [match, setMatch] = useState<PairingMatch | null>(null);
  // Both drafts are held here, so that moving between the steps loses no input.
  const [codeDraft, setCodeDraft] = useState<CodeDraft>({ method: 'scan', text: '' });
  const [nameDraft, setNameDraft] = useState<string | null>(null);
  const [ignoreScansUntilMs, setIgnoreScansUntilMs] = useState(0);

  function showCodeStep() {
    setMatch(null);
    setIgnoreScansUntilMs(Date.now() + RESCAN_DELAY_MS);
  }
  useHardwareBack(match !== null, showCodeStep);

  function openSettings(deviceId: string) {
    navigation.replace('DeviceSettings', { deviceId, isNewDevice: true });
  }

  function renderStep() {
    if (!canManage)
      return (
        <EmptyCard
          icon={Lock}
          tone="neutral"
          title={t('errors:not_permitted')}
          message={t('notPermitted')}
        />
      );
    if (!match)
      return (
        <CodeStep
          draft={codeDraft}
          ignoreScansUntilMs={ignoreScansUntilMs}
          onChangeDraft={setCodeDraft}
          onMatch={setMatch}
        />
      );
    return (
      <NameStep
        match={match}
        name={nameDraft ?? match.suggestedName}
        onChangeName={setNameDraft}
        onChangeCode={showCodeStep}
        onRegistered={openSettings}
      />
    );
  }

  return (
    <Screen
      scrollable
      header={
        <ChildHeader
          title={t('title')}
          subtitle={canManage ? t(match ? 'nameStep' : 'codeStep') : undefined}
          onBack={match && canManage ? showCodeStep : navigation.goBack}
        />
      }
      banners={<ConnectionBanner />}
    >
      {renderStep()}
    </Screen>
  );
}
