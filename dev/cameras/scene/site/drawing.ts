import type { SKRSContext2D } from '@napi-rs/canvas';

export type Context = SKRSContext2D;
export type Vector2 = [x: number, y: number];
export type Vector3 = [x: number, y: number, z: number];
/** A colour, or the evenly spaced stops of a top-to-bottom gradient. */
export type Fill = string | string[];

export function setFill(context: Context, fill: Fill, top: number, bottom: number): void {
  if (typeof fill === 'string') {
    context.fillStyle = fill;
    return;
  }
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  fill.forEach((color, index) => gradient.addColorStop(index / (fill.length - 1), color));
  context.fillStyle = gradient;
}

export function fillEllipse(context: Context, [x, y]: Vector2, radii: Vector2, fill: Fill): void {
  setFill(context, fill, y - radii[1], y + radii[1]);
  context.beginPath();
  context.ellipse(x, y, ...radii, 0, 0, 2 * Math.PI);
  context.fill();
}

export function drawOvalShadow(context: Context, center: Vector2, radii: Vector2): void {
  context.save();
  context.transform(radii[0], 0, 0, radii[1], ...center);
  const gradient = context.createRadialGradient(0, 0, 0.5, 0, 0, 1);
  gradient.addColorStop(0, '#16224650');
  gradient.addColorStop(1, '#16224600');
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

/** Blends a #rrggbb `color` towards sunlight (`amount` up to 1) or shade (down to -1). */
export function shadeColor(color: string, amount: number): string {
  const target = amount > 0 ? [255, 243, 208] : [20, 32, 62];
  const channels = target.map((targetChannel, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16);
    return Math.round(channel + (targetChannel - channel) * Math.abs(amount));
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** A seeded linear congruential generator of values in [min, max). */
export function createRandom(seed: number): (min: number, max: number) => number {
  let state = seed;
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}
