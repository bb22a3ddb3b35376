import { useFocusEffect } from '@react-navigation/native';
import { sizes, spacing } from '@tiltwatch/design-tokens';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Button, Card, useTabBarLayout } from '../ui';
import type { Selection } from './useSelection';

/** The tab bar hides while a selection bar is visible. */
export const selectionBarStore = createStore(() => ({ isVisible: false }));

function registerVisibleBar(): () => void {
  selectionBarStore.setState({ isVisible: true });
  return () => selectionBarStore.setState({ isVisible: false });
}

interface SelectionBarProps {
  selection: Selection;
  /** Opens the caller's confirmation. */
  onDelete: () => void;
}

/** The action bar of an active multi-select. Pass it as the footer of a `Screen` with `hasTabBar`. */
export function SelectionBar({ selection, onDelete }: SelectionBarProps) {
  const { t } = useTranslation(['listStates', 'ui']);
  const isOffline = useIsOffline();
  const selectedCount = selection.selectedIds.size;
  const { height } = useTabBarLayout();
  // The footer's padding reserves room for the tab bar, whose position this bar takes.
  const positionStyle = {
    minHeight: height,
    marginTop: spacing.lg,
    marginBottom: -(height + spacing.lg),
  };
  useFocusEffect(registerVisibleBar);

  return (
    <Card role="toolbar" style={[styles.bar, positionStyle]}>
      <Button
        label={t('ui:cancel')}
        variant="secondary"
        compact
        onPress={selection.exitSelection}
        style={styles.button}
      />
      <Button
        label={t('deleteSelected', { selectedCount })}
        icon={Trash}
        variant="danger"
        compact
        disabled={isOffline || selectedCount === 0}
        onPress={onDelete}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.tabBarWidth,
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: sizes.control / 2 + spacing.xs,
  },
  button: { flexGrow: 1 },
});
