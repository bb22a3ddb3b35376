import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';
import { useSession } from '../hooks/useSession';
import { verifySession } from '../services/api';
import { getImageSource } from '../services/imageCache';

interface ServerImageProps extends Omit<ImageProps, 'source'> {
  /** As the server gave it. */
  url: string;
  /** For an image that changes behind a stable URL: a value that changes with it. */
  version?: string | null;
  /** An empty string marks the image as decorative. */
  alt: string;
}

/** An image that needs the bearer token. */
export function ServerImage({ url, version, onError, ...imageProps }: ServerImageProps) {
  const session = useSession();
  const source = useMemo(() => getImageSource(session, url, version), [session, url, version]);

  return (
    <Image
      cachePolicy="memory-disk"
      accessibilityLabel={imageProps.alt}
      {...imageProps}
      source={source}
      onError={(event) => {
        // If the token has expired, its successor loads the image again.
        void verifySession();
        onError?.(event);
      }}
    />
  );
}
