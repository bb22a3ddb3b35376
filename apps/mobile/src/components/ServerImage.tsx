import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../hooks/useSession';
import { verifySession } from '../services/api';
import { subscribeToFeed } from '../services/eventFeed';
import { getImageSource } from '../services/imageCache';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** As the server gave it. */
  url: string;
  /** For an image that changes behind a stable URL: a value that changes with it. */
  version?: string | null;
  /** An empty string marks the image as decorative. */
  alt: string;
}

/** An image that needs the bearer token. After a failure, it loads again when the feed reconnects. */
export function ServerImage({ url, version, onError, ...imageProps }: ServerImageProps) {
  const session = useSession();
  const source = useMemo(() => getImageSource(session, url, version), [session, url, version]);
  const [failedSource, setFailedSource] = useState<typeof source | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (failedSource !== source) return;
    return subscribeToFeed('feed.ready', () => {
      setFailedSource(null);
      setRetryCount((count) => count + 1);
    });
  }, [failedSource, source]);

  return (
    <Image
      key={retryCount}
      cachePolicy="memory-disk"
      accessibilityLabel={imageProps.alt}
      {...imageProps}
      source={source}
      onError={(event) => {
        setFailedSource(source);
        // If the token has expired, its successor loads the image again.
        void verifySession();
        onError?.(event);
      }}
    />
  );
}
