import { spacing } from '@tiltwatch/design-tokens';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';

interface SectionProps {
  title?: string;
  /** An explanation under the card. */
  footnote?: string;
  /** `Row`, `ToggleRow` or `SectionItem` elements. A divider separates direct children. */
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps) {
  const items = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title ? (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          tone="secondary"
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <Card padded={false}>
        {items.map((item, index) => (
          <Fragment key={item.key}>
            {index > 0 && <Divider />}
            {item}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

interface SectionItemProps {
  children: ReactNode;
}

/** Gives a field, slider or button inside a `Section` the padding of a row. */
export function SectionItem({ children }: SectionItemProps) {
  return <View style={styles.item}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs },
  item: { padding: spacing.lg, gap: spacing.md },
});
