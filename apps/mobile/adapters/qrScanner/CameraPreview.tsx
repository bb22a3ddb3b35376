import { type RefObject, useState } from 'react';
import { Camera, type CameraOutput, type CameraRef } from 'react-native-vision-camera';
import type { QrScannerProps } from '../../src/platform';

interface CameraPreviewProps extends Omit<QrScannerProps, 'onScan'> {
  cameraRef: RefObject<CameraRef | null>;
  outputs?: CameraOutput[];
}

export function CameraPreview({
  cameraRef,
  outputs,
  active,
  torchOn,
  style,
  onReady,
  onError,
}: CameraPreviewProps) {
  // Android rejects any torch mode, even 'off', unless the camera is running and has a torch.
  const [canSetTorch, setCanSetTorch] = useState(false);
  const torchMode = torchOn ? 'on' : 'off';

  function handlePreviewStarted() {
    const hasTorch = cameraRef.current?.controller?.device.hasTorch ?? false;
    setCanSetTorch(hasTorch);
    onReady({ hasTorch });
  }

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive={active}
      outputs={outputs}
      torchMode={active && canSetTorch ? torchMode : undefined}
      // A TextureView on Android, which follows its parent's clipping and transitions.
      implementationMode="compatible"
      resizeMode="cover"
      style={style}
      onPreviewStarted={handlePreviewStarted}
      onPreviewStopped={() => setCanSetTorch(false)}
      onError={() => onError()}
    />
  );
}
