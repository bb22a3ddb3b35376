import {
  colors,
  durationsMs,
  elevation,
  glassTones,
  radius,
  sizes,
  spacing,
  type Tone,
} from '@tiltwatch/design-tokens';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { TONE_ICONS } from './toneIcons';

interface ToastMessage {
  message: string;
  tone: Tone;
}

/** Shows a transient message. An open sheet covers it, so a sheet shows its errors inline. */
export function showToast(message: string, tone: Tone = 'neutral'): void {
  const toast: ToastMessage = { message, tone };
  showMessage(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Renders the messages of `showToast`. Mount it once, after the navigator. */
export function MessageHost() {
  const isMotionReduced = useReducedMotion();

  return (
    <FlashMessage
      position="top"
      animated={!isMotionReduced}
      animationDuration={durationsMs.transition}
      duration={durationsMs.toast}
      MessageComponent={Toast}
    />
  );
}

interface ToastProps {
  /** The object that was passed to `showMessage`. */
  message: ToastMessage;
}

function Toast({ message: { message, tone } }: ToastProps) {
  const safeArea = useSafeAreaInsets();
  const Icon = TONE_ICONS[tone];

  return (
    <View style={[styles.container, { marginTop: safeArea.top + sizes.row }]}>
      <View role="alert" style={styles.toast}>
        <View aria-hidden>
          <Icon size={sizes.icon} color={glassTones[tone].foreground} />
        </View>
        <AppText variant="label" surface="dark" style={styles.message}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches pass through, so a message never blocks the controls under it.
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    padding: spacing.lg,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    borderRadius: radius.tabBar,
    backgroundColor: colors.stageRaised,
    boxShadow: elevation.floating,
  },
  message: { flexShrink: 1 },
});
