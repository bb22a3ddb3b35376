import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ServerImage } from '../../components/ServerImage';
import { FrameNotice } from './FrameNotice';

interface FrameImageProps {
  url: string;
  alt: string;
}

export function FrameImage({ url, alt }: FrameImageProps) {
  const { t } = useTranslation(['alarms', 'ui']);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  return (
    <>
      <ServerImage
        url={url}
        alt={alt}
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && <FrameNotice loading message={t('ui:loading')} />}
      {status === 'failed' && <FrameNotice message={t('frames.unavailable')} />}
    </>
  );
}
