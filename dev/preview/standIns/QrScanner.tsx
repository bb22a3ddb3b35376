import jsQR from 'jsqr';
import { type ChangeEvent, useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import type { QrScannerProps } from '../../../apps/mobile/src/platform';
import { updatePhoneState } from '../phoneState';
import { usePhoneState } from '../usePhoneState';

const SCAN_INTERVAL_MS = 200;
const SCAN_WIDTH = 720;

function decodeQrCode(source: HTMLImageElement | HTMLVideoElement): string | undefined {
  const aspectRatio =
    source instanceof HTMLImageElement
      ? source.naturalWidth / source.naturalHeight
      : source.videoWidth / source.videoHeight;
  if (Number.isNaN(aspectRatio)) return undefined;
  const height = Math.ceil(SCAN_WIDTH / aspectRatio);
  const context = new OffscreenCanvas(SCAN_WIDTH, height).getContext('2d');
  if (!context) return undefined;
  context.drawImage(source, 0, 0, SCAN_WIDTH, height);
  return jsQR(context.getImageData(0, 0, SCAN_WIDTH, height).data, SCAN_WIDTH, height)?.data;
}

/** Returns a function that stops the webcam. Without a webcam, `video` stays blank. */
function startWebcam(video: HTMLVideoElement): () => void {
  const pendingStream = navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment' } })
    .then((stream) => (video.srcObject = stream))
    .catch(() => null);
  return () =>
    void pendingStream.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
}

/** Scans the webcam, a picked image, or the label that the dev page holds up. */
export function QrScanner({ active, torchOn, style, onReady, onScan, onError }: QrScannerProps) {
  const { cameraImageUrl, cameraFails } = usePhoneState();
  const [pickedImageUrl, setPickedImageUrl] = useState<string | null>(null);
  const videoRef = useRef<HTMLVideoElement>(null);
  const imageRef = useRef<HTMLImageElement>(null);
  const imageUrl = cameraImageUrl ?? pickedImageUrl;
  const reportReady = useEffectEvent(onReady);
  const reportScan = useEffectEvent(onScan);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) return;
    if (cameraFails) {
      reportError();
      return;
    }
    const stopWebcam = startWebcam(video);
    const timer = setInterval(() => {
      const payload = decodeQrCode(imageRef.current ?? video);
      if (payload) reportScan(payload);
    }, SCAN_INTERVAL_MS);
    reportReady({ hasTorch: true });
    return () => {
      clearInterval(timer);
      stopWebcam();
      setPickedImageUrl(null);
    };
  }, [active, cameraFails]);

  useEffect(() => {
    updatePhoneState({ scannerActive: active, torchOn: active && torchOn });
    return () => updatePhoneState({ scannerActive: false, torchOn: false });
  }, [active, torchOn]);

  function pickImage({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) setPickedImageUrl(URL.createObjectURL(file));
  }

  return (
    <View style={style}>
      <div className="qr-scanner" data-torch={torchOn}>
        <video ref={videoRef} autoPlay muted playsInline />
        {imageUrl && <img ref={imageRef} src={imageUrl} alt="" />}
        <label>
          Scan an image
          <input key={pickedImageUrl} type="file" accept="image/*" onChange={pickImage} />
        </label>
      </div>
    </View>
  );
}
