import type { Preset, TourState } from '@tiltwatch/contracts';
import { i18n } from '../../../i18n';
import type { Tour } from '../../../services/steering/steeringQueries';
import { canTour, countTourPoints } from './presetList';

export type TourRole = 'current' | 'next';

interface TourSummary {
  title: string;
  detail: string;
}

const t = i18n.getFixedT(null, 'presets');

function summarizeRunningTour(tour: TourState, presets: Preset[]): TourSummary {
  if (tour.phase === 'waiting')
    return { title: t('tour.waiting'), detail: t('tour.waitingDetail') };

  const current = presets.find(({ id }) => id === tour.currentPresetId);
  const next = presets.find(({ id }) => id === tour.nextPresetId);
  const titleKey = tour.phase === 'dwelling' ? 'tour.dwelling' : 'tour.moving';
  return {
    title: current ? t(titleKey, { name: current.name }) : t('tour.running'),
    detail: next ? t('tour.next', { name: next.name }) : '',
  };
}

export function summarizeTour(
  tour: TourState,
  presets: Preset[],
  ownUsername: string,
): TourSummary {
  if (tour.running) return summarizeRunningTour(tour, presets);

  const { lastStop } = tour;
  if (!canTour(presets)) {
    const title = t(lastStop?.reason === 'too_few_points' ? 'tour.stopped' : 'tour.title');
    return { title, detail: t('tour.needsPoints') };
  }
  if (lastStop?.reason === 'manual_input' || lastStop?.reason === 'switched_off') {
    const username =
      lastStop.username === ownUsername ? t('tour.you') : (lastStop.username ?? t('tour.someone'));
    return {
      title: t('tour.stopped'),
      detail: t(`tour.stopReason.${lastStop.reason}`, { username }),
    };
  }
  return {
    title: t('tour.title'),
    detail: t('tour.ready', { pointCount: countTourPoints(presets) }),
  };
}

export function canResumeTour(tour: TourState, presets: Preset[]): boolean {
  return !tour.running && tour.lastStop?.reason === 'manual_input' && canTour(presets);
}

export function getDwellRemainingMs(
  { dwellRemainingMs, receivedAtMs }: Pick<Tour, 'dwellRemainingMs' | 'receivedAtMs'>,
  nowMs: number,
): number {
  // nowMs comes from a timer, so it can be earlier than receivedAtMs.
  const elapsedMs = Math.max(nowMs - receivedAtMs, 0);
  return Math.max((dwellRemainingMs ?? 0) - elapsedMs, 0);
}

export function getTourRole(tour: TourState, presetId: string): TourRole | null {
  if (!tour.running) return null;
  if (presetId === tour.currentPresetId) return 'current';
  return presetId === tour.nextPresetId ? 'next' : null;
}
