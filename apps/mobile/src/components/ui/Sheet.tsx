import { useIsFocused } from '@react-navigation/native';
import { spacing } from '@tiltwatch/design-tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called by the close button, the scrim, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Set to false when the children bring their own list and padding. */
  scrollable?: boolean;
  children: ReactNode;
}

/**
 * Open one at a time. iOS refuses a sibling modal, and closing two nested modals together leaves the
 * outer one blocking the app. To confirm inside a sheet, see `getConfirmationProps`.
 */
export function Sheet({ visible, title, onClose, scrollable = true, children }: SheetProps) {
  const { t } = useTranslation('ui');
  // A modal covers every screen, such as the alarm that a notification has just opened.
  const isFocused = useIsFocused();
  if (!visible || !isFocused) return null;

  const header = (
    <View style={styles.header}>
      <AppText role="heading" aria-level={2} variant="title" style={styles.title}>
        {title}
      </AppText>
      <IconButton icon={X} label={t('close')} onPress={onClose} ghost />
    </View>
  );

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose()}
    >
      <SheetFrame onClose={onClose}>
        {scrollable ? (
          // The header scrolls too: in landscape the keyboard leaves room for one field only.
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            {header}
            <View style={styles.content}>{children}</View>
          </ScrollView>
        ) : (
          <>
            {header}
            {children}
          </>
        )}
      </SheetFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, alignSelf: 'center', paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.xl, paddingTop: spacing.xs },
});
