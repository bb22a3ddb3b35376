import { useQuery } from '@tanstack/react-query';
import { buildPairingUri } from '@tiltwatch/contracts';
import QRCode from 'qrcode';
import { updatePhoneState } from '../phoneState';
import { usePhoneState } from '../usePhoneState';

const SHOW_DURATION_MS = 2000;

function showToScanner(cameraImageUrl: string): void {
  updatePhoneState({ cameraImageUrl });
  setTimeout(() => updatePhoneState({ cameraImageUrl: null }), SHOW_DURATION_MS);
}

export function PairingLabel({ pairingCode }: { pairingCode: string }) {
  const { scannerActive } = usePhoneState();
  const { data: imageUrl } = useQuery({
    queryKey: ['pairingLabel', pairingCode],
    queryFn: () => QRCode.toDataURL(buildPairingUri(pairingCode), { margin: 2, scale: 8 }),
    networkMode: 'always',
  });
  if (!imageUrl) return null;

  return (
    <div className="pairing-label">
      <img src={imageUrl} alt="Pairing QR code" />
      <button
        disabled={!scannerActive}
        title="Holds this label in front of the app's open scanner"
        onClick={() => showToScanner(imageUrl)}
      >
        Scan this
      </button>
    </div>
  );
}
