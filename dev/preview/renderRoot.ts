import { colors, elevation, fonts, radius } from '@tiltwatch/design-tokens';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import 'virtual:fonts.css';
import './base.css';

function defineCssVariables(prefix: string, tokens: object, unit = ''): void {
  for (const [name, value] of Object.entries(tokens)) {
    document.documentElement.style.setProperty(`--${prefix}-${name}`, `${value}${unit}`);
  }
}

defineCssVariables('color', colors);
defineCssVariables('elevation', elevation);
defineCssVariables('font', fonts);
defineCssVariables('radius', radius, 'px');

/** Renders `content` with the app's fonts, and its design tokens as CSS variables. */
export function renderRoot(elementId: string, content: ReactNode): void {
  const element = document.getElementById(elementId);
  if (!element) throw new Error(`The page has no element with id "${elementId}"`);
  createRoot(element).render(content);
}
