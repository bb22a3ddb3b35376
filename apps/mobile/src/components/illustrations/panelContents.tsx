import { colors } from '@tiltwatch/design-tokens';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { QrGlyph } from './QrGlyph';

const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const PHOTO_OFFSETS = ['6 6', '50 6', '6 37', '50 37'];
const STATUS_COLORS = [colors.warningOnStage, colors.goodOnStage, colors.goodOnStage];

const alarms = (
  <G transform="translate(48 35)">
    <Circle r={25} fill={colors.warningTint} />
    <Circle cy={12} r={4.5} fill={colors.primary} />
    <Path
      d="M0 -17c8 0 12 6 12 13c0 7 1 8 4 12q1 3 -2 3h-28q-3 0 -2 -3c3 -4 4 -5 4 -12c0 -7 4 -13 12 -13z"
      fill={colors.warningOnStage}
    />
    <G {...ROUND_STROKE} strokeWidth={2.5}>
      <Path d="M-30 -10q-4 10 0 20M30 -10q4 10 0 20" stroke={colors.primary} />
      <Path d="M-37 -15q-6 15 0 30M37 -15q6 15 0 30" stroke={colors.primaryOnStage} />
    </G>
  </G>
);

const recordings = (
  <>
    <Rect x={6} y={6} width={84} height={45} rx={5} fill={colors.primary} />
    <Circle cx={48} cy={28.5} r={14} fill={colors.surface} />
    <Path d="M44 21.5l11.5 7l-11.5 7z" fill={colors.primary} />
    <G {...ROUND_STROKE} strokeWidth={4}>
      <Path d="M9 60h78" stroke={colors.hairline} />
      <Path d="M9 60h14M32 60h24M70 60h8" stroke={colors.primaryOnStage} />
    </G>
    <Circle cx={46} cy={60} r={4.5} fill={colors.warningOnStage} />
  </>
);

const photos = PHOTO_OFFSETS.map((offset, index) => (
  <G key={offset} transform={`translate(${offset})`}>
    <Rect width={40} height={27} rx={4} fill={index === 0 ? colors.primary : colors.primaryTint} />
    <Circle cx={31} cy={8} r={3.5} fill={colors.warningOnStage} />
    <Path d="M4 23l10 -13l8 9l5 -4l9 8z" fill={colors.primaryOnStage} />
  </G>
));

const timelapse = (
  <>
    <Rect x={6} y={6} width={84} height={42} rx={5} fill={colors.primaryTint} />
    <Path
      d="M15 43Q48 -5 81 43"
      {...ROUND_STROKE}
      stroke={colors.primary}
      strokeWidth={1.3}
      strokeDasharray="1 4"
    />
    <Circle cx={22} cy={34} r={4.5} fill={colors.primaryOnStage} />
    <Circle cx={48} cy={20} r={9} fill={colors.warningOnStage} />
    <Circle cx={74} cy={34} r={4.5} fill={colors.primary} />
    {[6, 23.5, 58.5, 76].map((x) => (
      <Rect key={x} x={x} y={53} width={14} height={11} rx={2.5} fill={colors.primaryOnStage} />
    ))}
    <Rect x={41} y={53} width={14} height={11} rx={2.5} fill={colors.primary} />
  </>
);

const status = STATUS_COLORS.map((color, index) => (
  <G key={index} transform={`translate(6 ${6 + index * 20.5})`}>
    <Rect
      width={84}
      height={17}
      rx={4}
      fill={index === 0 ? colors.warningTint : colors.primaryTint}
    />
    <Circle cx={9} cy={8.5} r={4} fill={color} />
    <Rect x={17} y={6.5} width={24} height={4} rx={2} fill={colors.track} />
    <Rect x={49} y={6.5} width={3 + index * 3.5} height={4} rx={1} fill={colors.primary} />
    <G {...ROUND_STROKE} stroke={colors.primary}>
      <Rect x={47} y={4.5} width={14} height={8} rx={2.5} />
      <Path d="M69 12v-2M73 12v-4.5M77 12v-7" strokeWidth={2.2} />
    </G>
  </G>
));

const label = (
  <>
    <G transform="translate(29 16) scale(1.36)">
      <QrGlyph />
    </G>
    <Path
      d="M21 20v-7q0 -5 5 -5h7M63 8h7q5 0 5 5v7M75 50v7q0 5 -5 5h-7M33 62h-7q-5 0 -5 -5v-7"
      {...ROUND_STROKE}
      stroke={colors.primary}
      strokeWidth={2.5}
    />
  </>
);

/** Each drawing fills a panel of 96 x 70 units. */
export const PANEL_CONTENTS = { alarms, recordings, photos, timelapse, status, label };
