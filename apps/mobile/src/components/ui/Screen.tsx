import { colors, maxFontScales, spacing } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MaxFontScaleContext } from './MaxFontScaleContext';
import { ScreenGradient } from './ScreenGradient';
import type { Surface } from './surface';
import { useColumnStyle, useContentStyle, type ContentOptions } from './useContentStyle';

interface ScreenProps extends ContentOptions {
  header?: ReactNode;
  banners?: ReactNode;
  /** Pinned under the content, such as a Save button or a selection's action bar. */
  footer?: ReactNode;
  /** Scrolls and pads the children. Without it they fill the frame: see `useContentStyle`. */
  scrollable?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  surface?: Surface;
  children: ReactNode;
}

export function Screen({
  header,
  banners,
  footer,
  scrollable,
  refreshControl,
  surface = 'light',
  children,
  ...contentOptions
}: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets();
  // A tab's title stays in one position, whatever the width of that tab's content.
  const headerStyle = useColumnStyle({
    fullWidth: contentOptions.fullWidth || contentOptions.hasTabBar,
  });
  const contentStyle = useContentStyle(contentOptions);
  const hasFooter = Boolean(footer);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, styles[surface]]}>
      <StatusBar barStyle={surface === 'light' ? 'dark-content' : 'light-content'} />
      {surface === 'light' && <ScreenGradient />}
      <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        <View style={[headerStyle, styles.header]}>
          <MaxFontScaleContext value={maxFontScales.header}>
            {header}
            {banners}
          </MaxFontScaleContext>
        </View>
        {scrollable ? (
          <ScrollView
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={[contentStyle, hasFooter && styles.contentAboveFooter]}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFooter && (
          <View style={[contentStyle, styles.footer]}>
            <MaxFontScaleContext value={maxFontScales.header}>{footer}</MaxFontScaleContext>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  light: { backgroundColor: colors.background },
  dark: { backgroundColor: colors.stage },
  header: { gap: spacing.sm },
  contentAboveFooter: { paddingBottom: spacing.lg },
  footer: { flexGrow: 0 },
});
