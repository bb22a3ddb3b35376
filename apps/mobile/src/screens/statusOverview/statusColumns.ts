import type { ComponentType } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { ConnectionStatus } from '../../components/device';
import { BatteryCell, ChargingCell, NameCell, SignalCell, type CellProps } from './statusCells';

export interface StatusColumn {
  name: 'device' | 'connection' | 'battery' | 'charging' | 'signal';
  style: ViewStyle;
  /** Stacked in the column's cell. */
  contents: ComponentType<CellProps>[];
}

const WIDE_COLUMNS: StatusColumn[] = [
  { name: 'device', style: { flex: 4 }, contents: [NameCell] },
  { name: 'connection', style: { flex: 4 }, contents: [ConnectionStatus] },
  { name: 'battery', style: { flex: 2 }, contents: [BatteryCell] },
  { name: 'charging', style: { flex: 2 }, contents: [ChargingCell] },
  { name: 'signal', style: { flex: 1 }, contents: [SignalCell] },
];

// Yoga adds `minWidth` to a `flex` share, which would leave the name too little room.
const NARROW_COLUMNS: StatusColumn[] = [
  { name: 'device', style: { flex: 1 }, contents: [NameCell, ConnectionStatus] },
  { name: 'battery', style: { width: '30%', minWidth: 84 }, contents: [BatteryCell, ChargingCell] },
  { name: 'signal', style: { width: '14%', minWidth: 38 }, contents: [SignalCell] },
];

// The first column takes a whole line, and the others wrap under it.
const WRAPPED_COLUMNS: StatusColumn[] = [
  { name: 'device', style: { width: '100%' }, contents: [NameCell, ConnectionStatus] },
  { name: 'battery', style: { width: '62%' }, contents: [BatteryCell, ChargingCell] },
  { name: 'signal', style: { flex: 1 }, contents: [SignalCell] },
];

const MIN_WIDE_WIDTH = 720;
const MIN_NARROW_WIDTH = 320;

/** Returns the columns that fit the window at the user's font scale. */
export function useStatusColumns(): StatusColumn[] {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_WIDE_WIDTH) return WIDE_COLUMNS;
  return scaledWidth >= MIN_NARROW_WIDTH ? NARROW_COLUMNS : WRAPPED_COLUMNS;
}
