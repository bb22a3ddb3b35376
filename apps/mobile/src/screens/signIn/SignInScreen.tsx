import { spacing } from '@tiltwatch/design-tokens';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Banner, BrandMark, Screen } from '../../components/ui';
import { clearImageCache } from '../../services/imageCache';
import { sessionStore } from '../../services/session';
import { useLayout } from '../../theme/useLayout';
import { SignInForm } from './SignInForm';

const MARK_SIZE = 64;
const COLUMN_WIDTH = 420;

export function SignInScreen() {
  const { t } = useTranslation(['signIn', 'common']);
  const { isCompactHeight } = useLayout();
  const wasEndedByServer = useStore(sessionStore, (state) => state.wasEndedByServer);

  // Not done at sign-out: on Android, expo-image clears nothing while the app has no activity.
  useEffect(clearImageCache, []);

  return (
    <Screen scrollable fullWidth>
      <View style={[styles.content, isCompactHeight && styles.sideBySide]}>
        <View style={styles.brand}>
          <BrandMark size={MARK_SIZE} />
          <AppText variant="largeTitle" role="heading" centered>
            {t('common:appName')}
          </AppText>
          <AppText tone="secondary" centered>
            {t('tagline')}
          </AppText>
        </View>
        <View style={styles.column}>
          {wasEndedByServer && <Banner tone="warning" icon={LogOut} title={t('sessionEnded')} />}
          <SignInForm />
          <AppText variant="caption" tone="secondary" centered>
            {t('footnote')}
          </AppText>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  sideBySide: { flexDirection: 'row', justifyContent: 'space-evenly' },
  brand: { flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  column: { width: COLUMN_WIDTH, maxWidth: '100%', gap: spacing.md },
});
