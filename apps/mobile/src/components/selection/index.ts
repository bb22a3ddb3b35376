export { SelectionBar, selectionBarStore } from './SelectionBar';
export { useSelection, type Selection } from './useSelection';
