import type { Session } from '../session';

export function startAlarmServices(_session: Session): () => void {
  return () => undefined;
}
