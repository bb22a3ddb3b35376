import { colors, radius, spacing } from '@tiltwatch/design-tokens';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton, Pill, Spinner } from '../../components/ui';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getPlatform } from '../../platform';

const MIN_HEIGHT = 190;
const MAX_FRAME_SIZE = 250;
const FRAME_CORNERS_PATH =
  'M2 22V12Q2 2 12 2h10M78 2h10q10 0 10 10v10M98 78v10q0 10 -10 10H78M22 98H12Q2 98 2 88V78';

interface ViewfinderProps {
  isChecking: boolean;
  onScan: (payload: string) => void;
  onError: () => void;
}

export function Viewfinder({ isChecking, onScan, onError }: ViewfinderProps) {
  const { t } = useTranslation('addDevice');
  const { QrScanner } = getPlatform();
  const isScreenVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      <Suspense>
        <QrScanner
          active={isScreenVisible && !isOffline}
          torchOn={isTorchOn}
          onReady={(camera) => setHasTorch(camera.hasTorch)}
          onScan={onScan}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </Suspense>
      <View style={styles.overlay}>
        <Svg aria-hidden width="68%" height="100%" viewBox="0 0 100 100" style={styles.frame}>
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={isChecking ? colors.primaryOnStage : colors.textInverse}
            strokeWidth={1.8}
            strokeLinecap="round"
          />
        </Svg>
        {isChecking && <Spinner label={t('scanner.checking')} size="large" surface="dark" />}
        {isOffline && <Pill surface="dark" label={t('scanner.paused')} />}
      </View>

      {hasTorch && (
        <IconButton
          icon={Flashlight}
          label={t('scanner.torch')}
          surface="dark"
          selected={isTorchOn}
          disabled={isOffline}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.stage,
  },
  overlay: {
    position: 'absolute',
    inset: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: { position: 'absolute', maxWidth: MAX_FRAME_SIZE },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
