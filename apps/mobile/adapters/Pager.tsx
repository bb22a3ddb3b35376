import { useEffect, useRef, useState } from 'react';
import PagerView, { type PagerViewOnPageSelectedEvent } from 'react-native-pager-view';
import type { PagerProps } from '../src/platform';

export function Pager({ pageIndex, children, style, onPageChange }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialPageIndex] = useState(pageIndex);
  const nativePageIndexRef = useRef(pageIndex);

  useEffect(() => {
    // Setting the page that a swipe has just selected would interrupt the next swipe.
    if (pageIndex !== nativePageIndexRef.current)
      pagerRef.current?.setPageWithoutAnimation(pageIndex);
    nativePageIndexRef.current = pageIndex;
  }, [pageIndex]);

  function handlePageSelected({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent) {
    nativePageIndexRef.current = position;
    if (position !== pageIndex) onPageChange(position);
  }

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      style={style}
      onPageSelected={handlePageSelected}
    >
      {children}
    </PagerView>
  );
}
