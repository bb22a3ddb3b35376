import { colors, maxFontScales, spacing } from '@tiltwatch/design-tokens';
import { useState, type ReactNode } from 'react';
import { Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ChildHeader, MaxFontScaleContext } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { useLayout } from '../../theme/useLayout';

interface ViewerFrameProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  controls?: ReactNode;
  /** The picture, which fills the window. */
  children: ReactNode;
}

/** A full-screen picture with floating bars. Where they cover it, a tap hides or shows them. */
export function ViewerFrame({ controls, children, ...headerProps }: ViewerFrameProps) {
  const navigation = useAppNavigation();
  const { gutter, isLandscape } = useLayout();
  const safeArea = useSafeAreaInsets();
  const [isImmersive, setIsImmersive] = useState(false);
  const areBarsHidden = isLandscape && isImmersive;

  return (
    <View role="main" style={styles.stage}>
      <StatusBar barStyle="light-content" />
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => setIsImmersive(isLandscape && !isImmersive)}
      >
        {children}
      </Pressable>
      {!areBarsHidden && (
        <View style={[styles.bars, safeArea, { paddingHorizontal: gutter }]}>
          <MaxFontScaleContext value={maxFontScales.header}>
            <View style={styles.header}>
              <ChildHeader {...headerProps} surface="dark" onBack={navigation.goBack} />
              <ConnectionBanner compact />
            </View>
            {controls}
          </MaxFontScaleContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.stage },
  bars: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  header: { gap: spacing.sm },
});
