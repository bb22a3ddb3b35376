import type { Page, Request } from '@playwright/test';
import type { SourceKind } from '@tiltwatch/contracts';
import { decodeFrameCode } from '../../../dev/cameras/scene/frameCode';

type FrameCode = ReturnType<typeof decodeFrameCode>;

/** Runs in the page. Decodes the top layer of the live picture, or returns null if it is blank. */
function decodeVisibleFrame(decode: typeof decodeFrameCode): FrameCode {
  const stills = document.querySelectorAll<HTMLImageElement>('[data-testid=live-stills] img');
  const still = [...stills].findLast((image) => image.complete && image.naturalWidth > 0);
  const video = document.querySelector<HTMLVideoElement>(
    ':is([data-testid=live-picture-webrtc], [data-testid=live-picture-hls]) video',
  );
  const source = still ?? video;
  const width = still?.naturalWidth ?? video?.videoWidth;
  const height = still?.naturalHeight ?? video?.videoHeight;
  if (!source || !width || !height) return null;
  const context = new OffscreenCanvas(width, 1).getContext('2d', { willReadFrequently: true })!;
  context.drawImage(source, 0, 1 - height);
  return decode(context.getImageData(0, 0, width, 1).data, width, 1, Date.now());
}

/** A page expression for the time and pan position drawn into the frame on screen. */
export const VISIBLE_FRAME_EXPRESSION = `(${decodeVisibleFrame})(${decodeFrameCode})`;

export function readVisibleFrame(page: Page): Promise<FrameCode> {
  return page.evaluate(VISIBLE_FRAME_EXPRESSION);
}

/** Returns a function that counts the animation frames with no picture, since the first with one. */
export async function watchBlankFrames(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(`{
    let hasShownPicture = false;
    window.blankFrameCount = 0;
    requestAnimationFrame(function checkFrame() {
      if (${VISIBLE_FRAME_EXPRESSION}) hasShownPicture = true;
      else if (hasShownPicture) window.blankFrameCount += 1;
      requestAnimationFrame(checkFrame);
    });
  }`);
  return () => page.evaluate('window.blankFrameCount');
}

export function getPicture(page: Page, kind: SourceKind) {
  return page.getByTestId(`live-picture-${kind}`);
}

export function getPictureLabel(page: Page, text: string) {
  return page.getByTestId('live-picture').getByText(text, { exact: true });
}

/** Counts the streams that the server has opened and closed for the page. */
export function watchStreams(page: Page) {
  const counts = { opened: 0, closed: 0 };
  const matchesCall = (request: Request, method: string, path: RegExp) =>
    request.method() === method && path.test(request.url());
  page.on('response', (response) => {
    if (!response.ok()) return;
    if (matchesCall(response.request(), 'POST', /\/stream$/)) counts.opened += 1;
    if (matchesCall(response.request(), 'DELETE', /\/streams\//)) counts.closed += 1;
  });
  return counts;
}
