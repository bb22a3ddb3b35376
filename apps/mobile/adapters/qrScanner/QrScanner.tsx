import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import {
  type CameraRef,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../../src/platform';
import { CameraPreview } from './CameraPreview';
import { decodeSnapshot } from './decodeSnapshot';

// useObjectOutput recreates the output when this array's identity changes.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];
const SNAPSHOT_DELAY_MS = 250;

function IosQrScanner({ onScan, ...previewProps }: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const payload = objects.find(isScannedCode)?.value;
      if (payload) onScan(payload);
    },
  });

  return <CameraPreview {...previewProps} cameraRef={cameraRef} outputs={[objectOutput]} />;
}

/** VisionCamera decodes on Android only through ML Kit, which reports usage to Google. */
function AndroidQrScanner({ onScan, ...previewProps }: QrScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(previewProps.onError);
  const { active } = previewProps;

  useEffect(() => {
    if (!active) return;
    let isCancelled = false;

    async function scanUntilCancelled() {
      while (!isCancelled) {
        // takeSnapshot rejects until the preview has its first frame.
        const snapshot = await cameraRef.current?.preview?.takeSnapshot().catch(() => undefined);
        const payload = snapshot && (await decodeSnapshot(snapshot));
        if (payload && !isCancelled) reportScan(payload);
        await new Promise<void>((resolve) => setTimeout(resolve, SNAPSHOT_DELAY_MS));
      }
    }

    scanUntilCancelled().catch(() => reportError());
    return () => {
      isCancelled = true;
    };
  }, [active]);

  return <CameraPreview {...previewProps} cameraRef={cameraRef} />;
}

export const QrScanner = Platform.OS === 'ios' ? IosQrScanner : AndroidQrScanner;
