import { colors, durationsMs, radius, sizes, spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../theme/useLayout';
import { MaxFontScaleContext } from './MaxFontScaleContext';

const ENTER_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateY: spacing.xxxl }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: durationsMs.transition,
  animationTimingFunction: 'ease-out',
};

interface SheetFrameProps {
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel of a `Sheet`, clear of the keyboard and the safe areas. */
export function SheetFrame({ onClose, children }: SheetFrameProps) {
  const { isTablet, isLandscape } = useLayout();
  const safeArea = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isCentered = isTablet || isLandscape;
  const panelStyle = isCentered
    ? [styles.centeredPanel, { marginBottom: safeArea.bottom + spacing.md }]
    : [styles.bottomPanel, { paddingBottom: safeArea.bottom }];

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isCentered && styles.centered]}>
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          panelStyle,
          { marginTop: safeArea.top + spacing.md },
          !isMotionReduced && ENTER_ANIMATION,
        ]}
      >
        <MaxFontScaleContext value={null}>{children}</MaxFontScaleContext>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centered: { justifyContent: 'center' },
  panel: { flexShrink: 1, width: '100%', overflow: 'hidden', backgroundColor: colors.surface },
  bottomPanel: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  centeredPanel: { maxWidth: sizes.dialogWidth, borderRadius: radius.sheet },
});
