import { sizes, spacing, type Tone } from '@tiltwatch/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../theme/useLayout';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';

const MAX_TEXT_WIDTH = 360;
const MIN_ACTION_WIDTH = 128;

interface EmptyCardProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown instead of an icon tile. */
  illustration?: ReactNode;
  action?: ButtonProps;
  /** Shown only with an `action`. */
  secondaryAction?: ButtonProps;
}

export function EmptyCard({
  title,
  message,
  icon,
  tone,
  illustration,
  action,
  secondaryAction,
}: EmptyCardProps) {
  const { isCompactHeight } = useLayout();
  const isStacked = !isCompactHeight;

  return (
    <Card style={[styles.card, isStacked && styles.cardStacked]}>
      <View style={[styles.summary, isStacked && styles.summaryStacked]}>
        {icon ? <IconTile icon={icon} tone={tone} large /> : illustration}
        <View style={[styles.texts, isStacked && styles.textsStacked]}>
          <AppText role="heading" aria-level={2} variant="title" centered={isStacked}>
            {title}
          </AppText>
          {message ? (
            <AppText tone="secondary" centered={isStacked}>
              {message}
            </AppText>
          ) : null}
          {action && (
            <View style={[styles.actions, isStacked && styles.actionsStacked]}>
              <Button style={styles.action} {...action} />
              {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', width: '100%', padding: spacing.xl },
  cardStacked: { maxWidth: sizes.readableWidth },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  summaryStacked: { flexDirection: 'column', paddingVertical: spacing.md },
  texts: { flexShrink: 1, gap: spacing.sm },
  textsStacked: { width: '100%', maxWidth: MAX_TEXT_WIDTH },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  actionsStacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'center' },
  action: { minWidth: MIN_ACTION_WIDTH },
});
