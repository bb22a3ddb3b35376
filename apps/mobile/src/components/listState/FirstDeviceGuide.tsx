import { sizes, spacing } from '@tiltwatch/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCanManage } from '../../hooks/useSession';
import { useLayout } from '../../theme/useLayout';
import { SiteIllustration } from '../illustrations';
import { AppText, Button, Card, Divider } from '../ui';
import { AccountDetails } from './AccountDetails';
import { PairingSteps } from './PairingSteps';
import { useFirstDeviceAction } from './useFirstDeviceAction';

const MAX_LANDSCAPE_WIDTH = 1040;
const MAX_PORTRAIT_TEXT_WIDTH = 400;
// Keeps the action above the tab bar on the smallest phone.
const ILLUSTRATION_WINDOW_FRACTION = 0.285;

/** The Devices tab of an account with no devices. */
export function FirstDeviceGuide() {
  const { t } = useTranslation('listStates');
  const { height, isLandscape, isTablet, isCompactHeight } = useLayout();
  const { fontScale } = useWindowDimensions();
  const canManage = useCanManage();
  const action = useFirstDeviceAction();
  const portraitHeight = (height * ILLUSTRATION_WINDOW_FRACTION) / fontScale;
  const hasDetailsInColumn = isTablet && isLandscape;
  const details = (
    <>
      <Divider />
      <View
        style={[
          styles.details,
          !isLandscape && styles.portraitColumn,
          isCompactHeight && styles.compactDetails,
        ]}
      >
        {canManage ? <PairingSteps /> : <AccountDetails />}
      </View>
    </>
  );

  return (
    <Card
      padded={false}
      style={[styles.card, isLandscape && styles.landscapeCard, isTablet && styles.tabletCard]}
    >
      <View style={isLandscape && styles.row}>
        <SiteIllustration
          fadeEdge={isLandscape ? 'right' : 'bottom'}
          style={isLandscape ? styles.illustrationColumn : { height: portraitHeight }}
        />
        <View style={[isLandscape && styles.textColumn, hasDetailsInColumn && styles.tabletColumn]}>
          <View
            style={[
              styles.summary,
              isLandscape
                ? styles.landscapeSummary
                : [styles.portraitColumn, styles.portraitSummary],
            ]}
          >
            <AppText
              role="heading"
              aria-level={2}
              variant={isTablet ? 'largeTitle' : 'title'}
              centered={!isLandscape}
            >
              {t('devices.title')}
            </AppText>
            <AppText tone="secondary" centered={!isLandscape}>
              {t('devices.message')}
            </AppText>
            <Button {...action} style={styles.action} />
          </View>
          {hasDetailsInColumn && details}
        </View>
      </View>
      {!hasDetailsInColumn && details}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', maxWidth: sizes.readableWidth },
  landscapeCard: { maxWidth: MAX_LANDSCAPE_WIDTH },
  tabletCard: { marginVertical: 'auto' },
  row: { flexDirection: 'row' },
  illustrationColumn: { flex: 1 },
  textColumn: { width: '48%' },
  tabletColumn: { width: '44%', paddingHorizontal: spacing.xxl, paddingVertical: spacing.xxxl },
  summary: { gap: spacing.xs, padding: spacing.lg },
  portraitColumn: { alignSelf: 'center', width: '100%', maxWidth: MAX_PORTRAIT_TEXT_WIDTH },
  portraitSummary: { paddingTop: 0 },
  landscapeSummary: { gap: spacing.sm },
  action: { marginTop: spacing.md },
  details: { padding: spacing.lg },
  compactDetails: { paddingVertical: spacing.md },
});
