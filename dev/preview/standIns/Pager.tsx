import { View } from 'react-native';
import type { PagerProps } from '../../../apps/mobile/src/platform';
import { useDrag } from './useDrag';

const SWIPE_DISTANCE = 48;

export function Pager({ pageIndex, children, style, onPageChange }: PagerProps) {
  const { distance, handlers } = useDrag({
    axis: 'x',
    onRelease(finalDistance) {
      const nextIndex = pageIndex - Math.sign(finalDistance);
      if (Math.abs(finalDistance) >= SWIPE_DISTANCE && children[nextIndex]) onPageChange(nextIndex);
    },
  });

  return (
    <View style={[style, { overflow: 'hidden' }]}>
      <div
        {...handlers}
        className="pager"
        style={{
          transform: `translateX(calc(${-pageIndex * 100}% + ${distance}px))`,
          transition: distance === 0 ? undefined : 'none',
        }}
      >
        {children.map((page, index) => (
          <div
            key={page.key ?? index}
            inert={index !== pageIndex}
            aria-hidden={index !== pageIndex}
          >
            {page}
          </div>
        ))}
      </div>
    </View>
  );
}
