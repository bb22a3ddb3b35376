import { colors } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';

const AXIS_RUN = 0.9;
const AXIS_RISE = 0.42;

/** The x axis points to the lower right, y to the lower left, and z up. */
export type Position = [x: number, y: number, z: number];

// The linear part of each plane's SVG matrix. `left` faces the y axis, and `right` the x axis.
const PLANE_MATRICES = {
  top: [AXIS_RUN, AXIS_RISE, -AXIS_RUN, AXIS_RISE],
  left: [AXIS_RUN, AXIS_RISE, 0, 1],
  right: [AXIS_RUN, -AXIS_RISE, 0, 1],
  viewer: [1, 0, 0, 1],
};

interface PlaneProps {
  facing: keyof typeof PLANE_MATRICES;
  origin: Position;
  children: ReactNode;
}

/** Projects two-dimensional children onto a plane of the scene. */
export function Plane({ facing, origin: [x, y, z], children }: PlaneProps) {
  const matrix = [...PLANE_MATRICES[facing], (x - y) * AXIS_RUN, (x + y) * AXIS_RISE - z];
  return <G transform={`matrix(${matrix.join(' ')})`}>{children}</G>;
}

interface BoxProps {
  /** The corner with the smallest coordinates. */
  origin: Position;
  size: [width: number, depth: number, height: number];
  color?: string;
  shadeColor?: string;
  /** Each face's details are drawn from its top left corner. */
  topFace?: ReactNode;
  leftFace?: ReactNode;
  rightFace?: ReactNode;
}

export function Box({
  origin: [x, y, z],
  size: [width, depth, height],
  color = colors.surface,
  shadeColor = colors.primary,
  topFace,
  leftFace,
  rightFace,
}: BoxProps) {
  return (
    <>
      <Plane facing="left" origin={[x, y + depth, z + height]}>
        <Rect width={width} height={height} fill={color} />
        <Rect width={width} height={height} fill={shadeColor} opacity={0.1} />
        {leftFace}
      </Plane>
      <Plane facing="right" origin={[x + width, y + depth, z + height]}>
        <Rect width={depth} height={height} fill={color} />
        <Rect width={depth} height={height} fill={shadeColor} opacity={0.34} />
        {rightFace}
      </Plane>
      <Plane facing="top" origin={[x, y, z + height]}>
        <Rect width={width} height={depth} fill={color} />
        {topFace}
      </Plane>
    </>
  );
}

const GROUND_THICKNESS = 9;
const SHADOW_OFFSETS = [13, 16, 19, 22];

interface GroundProps {
  size: number;
}

/** A rounded slab whose top face is centred on the scene's origin. */
export function Ground({ size }: GroundProps) {
  const outline = { x: -size / 2, y: -size / 2, width: size, height: size, rx: size / 7 };

  return (
    <>
      {SHADOW_OFFSETS.map((offset) => (
        <Plane key={offset} facing="top" origin={[0, 0, -offset]}>
          <Rect {...outline} fill={colors.primary} opacity={0.025} />
        </Plane>
      ))}
      {Array.from({ length: GROUND_THICKNESS }, (_, index) => (
        <Plane key={index} facing="top" origin={[0, 0, index - GROUND_THICKNESS]}>
          <Rect {...outline} fill={colors.primaryOnStage} />
        </Plane>
      ))}
      <Plane facing="top" origin={[0, 0, 0]}>
        <Rect {...outline} fill={colors.primaryTint} stroke={colors.surface} strokeWidth={2} />
      </Plane>
    </>
  );
}
