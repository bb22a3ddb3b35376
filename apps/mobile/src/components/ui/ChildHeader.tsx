import { spacing } from '@tiltwatch/design-tokens';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import type { Surface } from './surface';

interface ChildHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  actions?: ReactNode;
  surface?: Surface;
}

export function ChildHeader({ title, subtitle, onBack, actions, surface }: ChildHeaderProps) {
  const { t } = useTranslation('ui');
  const textProps = { surface, numberOfLines: 2 };

  return (
    <Card surface={surface} style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('back')} onPress={onBack} surface={surface} ghost />
      <View style={styles.titles}>
        <AppText role="heading" aria-level={1} variant="heading" {...textProps}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" {...textProps}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {actions}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: spacing.sm,
    padding: spacing.xs,
  },
  titles: { flex: 1, paddingVertical: spacing.xs },
});
