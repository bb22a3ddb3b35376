import type { Surface } from '../../../components/ui';
import { Pad } from '../steering/Pad';
import { ZoomButtons } from '../steering/ZoomButtons';
import type { LiveView } from '../useLiveView';

const MAX_ZOOM_LENGTH = 156;

interface PadAndZoomProps {
  view: LiveView;
  surface: Surface;
}

export function PadAndZoom({ view, surface }: PadAndZoomProps) {
  const { steering, presets, visible, padSize } = view;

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
