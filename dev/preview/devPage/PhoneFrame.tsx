import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePhoneState } from '../usePhoneState';

export const PHONE_FRAME_NAME = 'phone';

const PHONE_SIZE = { shortSide: 390, longSide: 780 };
const TABLET_SIZE = { shortSide: 820, longSide: 1180 };
const TOOLBAR_AND_MARGIN_HEIGHT = 104;
const MAX_WINDOW_WIDTH_SHARE = 0.62;

export function PhoneFrame() {
  const [isTablet, setIsTablet] = useState(false);
  const [isRotated, setIsRotated] = useState(false);
  const { landscapeLocked } = usePhoneState();
  const windowSize = useWindowDimensions();

  const { shortSide, longSide } = isTablet ? TABLET_SIZE : PHONE_SIZE;
  const isLandscape = isRotated || landscapeLocked;
  const width = isLandscape ? longSide : shortSide;
  const height = isLandscape ? shortSide : longSide;
  const scale = Math.min(
    1,
    (windowSize.width * MAX_WINDOW_WIDTH_SHARE) / width,
    (windowSize.height - TOOLBAR_AND_MARGIN_HEIGHT) / height,
  );

  return (
    <section className="stage" aria-label="App preview">
      <div className="row">
        <button
          aria-pressed={isLandscape}
          disabled={landscapeLocked}
          onClick={() => setIsRotated(!isRotated)}
        >
          Landscape
        </button>
        <button aria-pressed={isTablet} onClick={() => setIsTablet(!isTablet)}>
          Tablet
        </button>
        <a href="/app.html">Open without the frame</a>
      </div>
      <div className="bezel" style={{ width: width * scale, height: height * scale }}>
        <iframe
          name={PHONE_FRAME_NAME}
          title="Tiltwatch"
          src="/app.html"
          style={{ width, height, scale }}
        />
      </div>
    </section>
  );
}
