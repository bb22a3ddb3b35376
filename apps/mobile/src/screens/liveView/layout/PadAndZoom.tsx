import { Pad } from '../steering/Pad';
import { ZoomButtons } from '../steering/ZoomButtons';
import type { LiveView } from '../useLiveView';

const MAX_ZOOM_LENGTH = 156;

export function PadAndZoom({ view }: { view: LiveView }) {
  const { steering, presets, visible, padSize, surface } = view;

  return (
    <>
      {visible.panTilt && (
        <Pad steering={steering} size={padSize} surface={surface} onGoHome={presets.goHome} />
      )}
      {visible.zoom && (
        <ZoomButtons
          steering={steering}
          length={visible.panTilt ? Math.min(padSize, MAX_ZOOM_LENGTH) : padSize}
          horizontal={!visible.panTilt}
          surface={surface}
        />
      )}
    </>
  );
}
