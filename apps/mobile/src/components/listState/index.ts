export { CardList } from './CardList';
export { ListBanners } from './ListBanners';
export { ListPlaceholder } from './ListPlaceholder';
export { useListState, type ListState } from './useListState';
export { usePullToRefresh } from './usePullToRefresh';
