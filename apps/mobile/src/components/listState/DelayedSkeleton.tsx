import { durationsMs } from '@tiltwatch/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';

interface DelayedSkeletonProps {
  children: ReactNode;
}

/** Renders nothing at first, so that a skeleton does not flash before a fast reply. */
export function DelayedSkeleton({ children }: DelayedSkeletonProps) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), durationsMs.transition);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? children : null;
}
