import type { Preset } from '@tiltwatch/contracts';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { ToggleRow } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { IdleSection } from './IdleSection';
import { PanelPlaceholder } from './PanelPlaceholder';
import { PanelSection } from './PanelSection';
import { useSteeringSettings } from './useSteeringSettings';

interface SettingsSectionsProps {
  deviceId: string;
  presets: Preset[];
}

export function SettingsSections({ deviceId, presets }: SettingsSectionsProps) {
  const { t } = useTranslation('steering');
  const isOffline = useIsOffline();
  const { settings, loadError, reloadSettings, changeSettings } = useSteeringSettings(deviceId);
  if (!settings) return <PanelPlaceholder error={loadError} onRetry={reloadSettings} />;

  return (
    <>
      <IdleSection
        settings={settings}
        presets={presets}
        disabled={isOffline}
        onChange={changeSettings}
      />
      <PanelSection title={t('settings.title')} footnote={t('settings.footnote')}>
        <ToggleRow
          icon={ArrowLeftRight}
          title={t('settings.reversePan')}
          value={settings.reversePan}
          onChange={(reversePan) => changeSettings({ reversePan })}
          disabled={isOffline}
        />
        <ToggleRow
          icon={ArrowUpDown}
          title={t('settings.reverseTilt')}
          value={settings.reverseTilt}
          onChange={(reverseTilt) => changeSettings({ reverseTilt })}
          disabled={isOffline}
        />
      </PanelSection>
    </>
  );
}
