import { useCallback, useMemo, useState } from 'react';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { getPlatform } from '../../platform';

/** The functions keep their identity between renders, so memoised rows can take them as props. */
export interface Selection {
  isActive: boolean;
  /** Never contains an item that has left the list. */
  selectedIds: ReadonlySet<string>;
  /** Enters multi-select if it is not active. */
  toggleItem: (id: string) => void;
  /** Enters multi-select with exactly these items, which may be none. */
  selectItems: (ids: string[]) => void;
  exitSelection: () => void;
}

/** Multi-select over `items`. Android's Back exits it. */
export function useSelection(items: readonly { id: string }[]): Selection {
  const [storedIds, setStoredIds] = useState<ReadonlySet<string> | null>(null);
  if (storedIds && items.length === 0) setStoredIds(null);
  const isActive = storedIds !== null;

  const selectedIds = useMemo(
    () => new Set(storedIds ? items.map(({ id }) => id).filter((id) => storedIds.has(id)) : []),
    [items, storedIds],
  );
  const selectItems = useCallback((ids: string[]) => setStoredIds(new Set(ids)), []);
  const exitSelection = useCallback(() => setStoredIds(null), []);
  const toggleItem = useCallback((id: string) => {
    getPlatform().haptics.playSelectionFeedback();
    setStoredIds((previousIds) => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(id)) nextIds.delete(id);
      else nextIds.add(id);
      return nextIds;
    });
  }, []);

  useHardwareBack(isActive, exitSelection);

  return { isActive, selectedIds, toggleItem, selectItems, exitSelection };
}
