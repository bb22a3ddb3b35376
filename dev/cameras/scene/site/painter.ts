import { FONT_FAMILY } from '../font';
import { setFill, shadeColor } from './drawing';
import type { Context, Fill, Vector2, Vector3 } from './drawing';

export const HORIZON_Y = 430;
const FOCAL_LENGTH = 1400;
const CAMERA_HEIGHT = 7;

export interface Pose {
  panoramaX: number;
  /** Metres from the camera's mast. */
  distance: number;
  /** Radians; positive turns the right end away. Within ±1.2 the low-z face stays visible. */
  yaw?: number;
  isMirrored?: boolean;
}

export function computeGroundY(distance: number): number {
  return HORIZON_Y + (CAMERA_HEIGHT * FOCAL_LENGTH) / distance;
}

/**
 * Projects one model onto the cylindrical panorama. Model coordinates are metres: x right, y up and
 * z away from the camera. There is no depth buffer, so callers draw from back to front.
 */
export class Painter {
  private readonly pose: Required<Pose>;

  constructor(
    private readonly context: Context,
    pose: Pose,
  ) {
    this.pose = { yaw: 0, isMirrored: false, ...pose };
  }

  fillPolygon(points: Vector3[], fill: Fill): void {
    const rows = points.map((point) => this.projectPoint(point)[1]);
    setFill(this.context, fill, Math.min(...rows), Math.max(...rows));
    this.tracePath([...points, ...points.slice(0, 1)]);
    this.context.fill();
  }

  strokeLine(start: Vector3, end: Vector3, width: number, color: string): void {
    this.tracePath([start, end]);
    this.context.strokeStyle = color;
    this.context.lineCap = 'round';
    this.context.lineWidth = (width * FOCAL_LENGTH) / (this.pose.distance + start[2]);
    this.context.stroke();
  }

  fillProfile(profile: Vector2[], z: number, fill: Fill): void {
    const points = profile.map(([x, y]): Vector3 => [x, y, z]);
    this.fillPolygon(points, fill);
  }

  fillWall([x, y, z]: Vector3, size: Vector2, fill: Fill): void {
    this.fillProfile(createRectangle([x, y], size), z, fill);
  }

  fillGround(corner: Vector2, size: Vector2, fill: Fill): void {
    const points = createRectangle(corner, size).map(([x, z]): Vector3 => [x, 0, z]);
    this.fillPolygon(points, fill);
  }

  fillDisc([x, y, z]: Vector3, radius: number, fill: Fill): void {
    const profile = Array.from({ length: 20 }, (_, index): Vector2 => {
      const angle = (index * Math.PI) / 10;
      return [x + radius * Math.cos(angle), y + radius * Math.sin(angle)];
    });
    this.fillProfile(profile, z, fill);
  }

  /** Fills an edge of a clockwise profile extruded along z, unless it faces away from the camera. */
  fillEdge(start: Vector2, end: Vector2, [nearZ, farZ]: Vector2, fill: Fill): void {
    const [startX, startY] = this.projectPoint([...start, nearZ]);
    const [farX, farY] = this.projectPoint([...start, farZ]);
    const [endX, endY] = this.projectPoint([...end, nearZ]);
    const isClockwise = (farX - startX) * (endY - startY) > (farY - startY) * (endX - startX);
    if (isClockwise === this.pose.isMirrored) return;
    const nearEdge = [start, end].map((point): Vector3 => [...point, nearZ]);
    this.fillPolygon([...nearEdge, [...end, farZ], [...start, farZ]], fill);
  }

  /** Extrudes a convex, clockwise `profile` over `zRange`, lit from the upper left. */
  drawPrism(profile: Vector2[], zRange: Vector2, color: string): void {
    profile.forEach((start, index) => {
      const end = profile[(index + 1) % profile.length] ?? start;
      const slope = Math.atan2(end[1] - start[1], end[0] - start[0]);
      const leftward = Math.sin(slope) * (this.pose.isMirrored ? -1 : 1);
      const light = 0.4 * Math.cos(slope) + 0.26 * leftward - 0.12;
      this.fillEdge(start, end, zRange, shadeColor(color, light));
    });
    this.fillProfile(profile, zRange[0], [shadeColor(color, 0.08), shadeColor(color, -0.14)]);
  }

  drawBox([x, y, z]: Vector3, [width, height, depth]: Vector3, color: string): void {
    this.drawPrism(createRectangle([x, y], [width, height]), [z, z + depth], color);
  }

  /** Draws the ground shadow of a box. Nested translucent rectangles form the penumbra. */
  drawShadow([x, z]: Vector2, [width, height, depth]: Vector3): void {
    for (const spread of [0.1, 0.4, 0.7, 0.8, 0.9, 1]) {
      const length = height * spread * 0.55;
      const left = this.pose.isMirrored ? x - length : x;
      this.fillGround([left, z - length / 2], [width + length, depth + length / 2], '#1622461c');
    }
  }

  drawText(text: string, [x, y, z]: Vector3, size: number, color: string): void {
    const fontSize = 40;
    const [originX, originY] = this.projectPoint([x, y, z]);
    const [rightX, rightY] = this.projectPoint([x + size / fontSize, y, z]);
    const [, lowerY] = this.projectPoint([x, y - size / fontSize, z]);
    this.context.save();
    this.context.transform(
      rightX - originX,
      rightY - originY,
      0,
      lowerY - originY,
      originX,
      originY,
    );
    this.context.font = `${fontSize}px ${FONT_FAMILY}`;
    this.context.textAlign = 'center';
    this.context.fillStyle = color;
    this.context.fillText(text, 0, 0);
    this.context.restore();
  }

  /** Runs `draw` in a camera-facing plane at `origin`, in metres with y down. */
  drawBillboard([x, y, z]: Vector3, draw: (context: Context) => void): void {
    const origin = this.projectPoint([x, y, z]);
    const scale = this.projectPoint([x, y - 1, z])[1] - origin[1];
    this.context.save();
    this.context.transform(scale, 0, 0, scale, ...origin);
    draw(this.context);
    this.context.restore();
  }

  private projectPoint([modelX, y, z]: Vector3): Vector2 {
    const { panoramaX, distance, yaw, isMirrored } = this.pose;
    const x = isMirrored ? -modelX : modelX;
    const lateral = x * Math.cos(yaw) - z * Math.sin(yaw);
    const forward = distance + x * Math.sin(yaw) + z * Math.cos(yaw);
    return [
      panoramaX + FOCAL_LENGTH * Math.atan2(lateral, forward),
      HORIZON_Y + (FOCAL_LENGTH * (CAMERA_HEIGHT - y)) / Math.hypot(lateral, forward),
    ];
  }

  /** Subdivides each segment into 1 m steps, because the projection curves horizontal lines. */
  private tracePath(points: Vector3[]): void {
    this.context.beginPath();
    points.forEach((end, index) => {
      const [x, y, z] = points[index - 1] ?? end;
      const stepCount = Math.ceil(Math.hypot(end[0] - x, end[2] - z)) || 1;
      for (let step = 1; step <= stepCount; step++) {
        const t = step / stepCount;
        const point: Vector3 = [x + (end[0] - x) * t, y + (end[1] - y) * t, z + (end[2] - z) * t];
        this.context.lineTo(...this.projectPoint(point));
      }
    });
  }
}

/** Parses vertices in the syntax of SVG's `points` attribute, such as "0,0 0,1 1,0". */
export function parseProfile(points: string): Vector2[] {
  return points.split(' ').map((point) => {
    const [x, y] = point.split(',');
    return [Number(x), Number(y)];
  });
}

function createRectangle(corner: Vector2, [width, height]: Vector2): Vector2[] {
  const [x, y] = corner;
  return [corner, [x, y + height], [x + width, y + height], [x + width, y]];
}
