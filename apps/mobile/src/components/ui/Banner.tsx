import { colors, radius, sizes, spacing, tones, type Tone } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { TONE_ICONS } from './toneIcons';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonProps;
  /** 0 to 100. */
  progressPct?: number;
  onDismiss?: () => void;
}

export function Banner({
  title,
  message,
  tone = 'primary',
  icon,
  action,
  progressPct,
  onDismiss,
}: BannerProps) {
  const { t } = useTranslation('ui');
  const { foreground, background } = tones[tone];
  const Icon = icon ?? TONE_ICONS[tone];
  useAnnouncement(title);

  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <View aria-hidden style={styles.icon}>
        <Icon size={sizes.icon} color={foreground} />
      </View>
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="label" style={{ color: foreground }}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" tone="secondary">
              {message}
            </AppText>
          ) : null}
          {progressPct !== undefined && (
            <View style={styles.progress}>
              <ProgressBar label={title} progressPct={progressPct} tone={tone} />
            </View>
          )}
        </View>
        {action && <Button variant="ghost" compact style={styles.action} {...action} />}
      </View>
      {onDismiss && <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} ghost />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.control,
  },
  icon: { alignSelf: 'flex-start', marginTop: spacing.md },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The action wraps to its own line when it needs more than the remaining width.
  texts: { flexGrow: 1, flexBasis: '65%', padding: spacing.md },
  progress: { paddingTop: spacing.sm },
  action: { paddingHorizontal: spacing.md },
});
