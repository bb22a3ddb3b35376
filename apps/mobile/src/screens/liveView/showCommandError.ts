import { showToast } from '../../components/ui';
import { describeError } from '../../services/requestError';

/** A toast takes no room, so a failure never moves a control that is being held. */
export function showCommandError(error: unknown): void {
  showToast(describeError(error), 'danger');
}
