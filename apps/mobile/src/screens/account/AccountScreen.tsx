import LogOut from 'lucide-react-native/icons/log-out';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ConfirmSheet, Row, Screen, Section, TabHeader } from '../../components/ui';
import { useCanManage, useSession } from '../../hooks/useSession';
import { signOut } from '../../services/session';
import { useLayout } from '../../theme/useLayout';
import { NotificationsSection } from './NotificationsSection';

export function AccountScreen() {
  const { t } = useTranslation('account');
  const { username, serverUrl } = useSession();
  const { isCompactHeight } = useLayout();
  const canManage = useCanManage();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen
      scrollable
      hasTabBar
      fullWidth={isCompactHeight}
      header={<TabHeader title={t('title')} subtitle={t('subtitle')} />}
      banners={<ConnectionBanner />}
    >
      <Section footnote={t('privacy')}>
        <Row icon={UserRound} title={t('username')} subtitle={username} />
        <Row
          icon={ShieldCheck}
          title={t('role')}
          subtitle={t(canManage ? 'manager' : 'operator')}
        />
        <Row icon={Server} title={t('server')} subtitle={serverUrl} />
      </Section>
      <NotificationsSection />
      <Section>
        <Row
          icon={LogOut}
          tone="danger"
          title={t('signOut')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </Section>
      <ConfirmSheet
        visible={isConfirmingSignOut}
        title={t('signOutTitle', { username })}
        message={t('signOutMessage')}
        confirmLabel={t('signOut')}
        onConfirm={signOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
}
