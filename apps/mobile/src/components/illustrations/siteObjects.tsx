import { colors } from '@tiltwatch/design-tokens';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Box, Plane, type Position } from './isometric';

export function Buildings() {
  return (
    <>
      <Plane facing="top" origin={[0, 0, 0]}>
        <Path d="M-62 -78H58l5 5v45H-14l-6 -6h-36l-6 -6z" fill={colors.primary} opacity={0.09} />
      </Plane>
      <Box
        origin={[-62, -78, 0]}
        size={[38, 38, 56]}
        topFace={<Rect x={3} y={3} width={32} height={32} rx={1} fill={colors.primaryTint} />}
        leftFace={
          <>
            <Path
              d="M6 8h11v9H6zM21 22h11v9H21zM6 22h11v9H6zM6 38h11v9H6z"
              fill={colors.primaryOnStage}
            />
            <Rect x={21} y={8} width={11} height={9} fill={colors.warningOnStage} />
            <Rect x={21} y={38} width={11} height={18} fill={colors.primary} />
          </>
        }
      />
      <Box origin={[-52, -68, 56]} size={[11, 14, 5]} />
      <Box
        origin={[-24, -78, 0]}
        size={[82, 44, 36]}
        topFace={
          <>
            <Rect x={3} y={3} width={76} height={38} rx={1} fill={colors.primaryTint} />
            <Path
              d="M12 11h15v22H12zM34 11h15v22H34zM56 11h15v22H56z"
              fill={colors.primaryOnStage}
            />
            <Path d="M12 22h59" stroke={colors.primaryTint} />
          </>
        }
        leftFace={
          <>
            <Path d="M8 10h12v9H8zM24 10h12v9H24z" fill={colors.primaryOnStage} />
            <Rect x={44} y={10} width={30} height={26} fill={colors.primary} />
            <Path
              d="M44 14h30M44 18h30M44 22h30"
              stroke={colors.primaryOnStage}
              strokeWidth={0.6}
            />
            <Rect x={44} y={26} width={30} height={10} fill={colors.warningOnStage} />
          </>
        }
        rightFace={<Path d="M8 10h12v9H8zM24 10h12v9H24z" fill={colors.primaryTint} />}
      />
    </>
  );
}

export function Driveway() {
  return (
    <Plane facing="top" origin={[17, -34, 0]}>
      <Rect x={-2} width={40} height={123} fill={colors.surface} />
      <Rect width={36} height={123} fill={colors.track} />
      <Path d="M3 0h30l3 16H0z" fill={colors.warningTint} opacity={0.8} />
      <Path d="M18 24v96" stroke={colors.surface} strokeWidth={1.8} strokeDasharray="8 7" />
    </Plane>
  );
}

export function Lawns() {
  return (
    <Plane facing="top" origin={[0, 0, 0]}>
      <G fill={colors.goodOnStage} fillOpacity={0.3} stroke={colors.surface} strokeWidth={2}>
        <Rect x={-80} y={30} width={80} height={52} rx={18} />
        <Rect x={64} y={-74} width={20} height={62} rx={10} />
      </G>
    </Plane>
  );
}

export function Truck() {
  return (
    <>
      <Plane facing="top" origin={[26, 8, 0]}>
        <Rect width={23} height={43} rx={4} fill={colors.primary} opacity={0.2} />
      </Plane>
      <Box
        origin={[26, 8, 4]}
        size={[17, 28, 19]}
        rightFace={<Rect y={11} width={28} height={2.5} fill={colors.primary} />}
      />
      <Box
        origin={[26.5, 36, 3]}
        size={[16, 12, 15]}
        color={colors.warningOnStage}
        shadeColor={colors.danger}
        leftFace={
          <>
            <Rect x={1.5} y={2} width={13} height={6} rx={1} fill={colors.stageRaised} />
            <Path d="M1.5 10.5h3v2h-3zM11.5 10.5h3v2h-3z" fill={colors.surface} />
          </>
        }
        rightFace={<Rect x={1.5} y={2} width={7} height={6} rx={1} fill={colors.stageRaised} />}
      />
      {[41, 15].map((y) => (
        <Plane key={y} facing="right" origin={[43.5, y, 3.5]}>
          <Circle r={3.8} fill={colors.stageRaised} />
          <Circle r={1.5} fill={colors.surface} />
        </Plane>
      ))}
    </>
  );
}

export function Barrier() {
  return (
    <>
      <Box origin={[8, 80, 0]} size={[6, 6, 12]} />
      <Plane facing="left" origin={[12, 86, 8]}>
        <Path d="M0 0h40" stroke={colors.primary} strokeWidth={2.8} strokeLinecap="round" />
        <Path d="M5 0h32" stroke={colors.surface} strokeWidth={2.8} strokeDasharray="6 6" />
      </Plane>
    </>
  );
}

interface TreeProps {
  origin: Position;
  scale: number;
}

export function Tree({ origin, scale }: TreeProps) {
  return (
    <Plane facing="viewer" origin={origin}>
      <G transform={`scale(${scale})`}>
        <Ellipse cx={4} cy={1} rx={11} ry={4.5} fill={colors.primary} opacity={0.1} />
        <Path
          d="M0 -38c6 0 11 12 11 20a11 11 0 0 1 -22 0c0 -8 5 -20 11 -20z"
          fill={colors.goodOnStage}
        />
        <Path
          d="M0 -7a11 11 0 0 1 -11 -11c0 -8 5 -20 11 -20z"
          fill={colors.goodTint}
          opacity={0.5}
        />
        <Path
          d="M0 0v-21M0 -12l4.5 -4"
          stroke={colors.good}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </G>
    </Plane>
  );
}
