import { colors } from '@tiltwatch/design-tokens';
import { G, Path, Rect } from 'react-native-svg';

const FINDER_OFFSETS = ['0 0', '16 0', '0 16'];

/** A 28 x 28 symbol for a QR code. It encodes nothing. */
export function QrGlyph() {
  return (
    <G>
      {FINDER_OFFSETS.map((offset) => (
        <G key={offset} transform={`translate(${offset})`}>
          <Rect width={12} height={12} rx={3.5} fill={colors.stageRaised} />
          <Rect x={2} y={2} width={8} height={8} rx={1.8} fill={colors.surface} />
          <Rect x={4} y={4} width={4} height={4} rx={1} fill={colors.stageRaised} />
        </G>
      ))}
      <Path
        d="M16 16h4v4h-4zM24 16h4v4h-4zM20 20h4v4h-4zM16 24h4v4h-4zM24 24h4v4h-4z"
        fill={colors.primary}
      />
    </G>
  );
}
