import { i18n } from '../../i18n';
import type { NotificationText } from '../../platform';

export function getWarningText(reason: 'feedDown' | 'noHeartbeat' | 'signedOut'): NotificationText {
  return {
    title: i18n.t(`notifications:warning.${reason}.title`),
    body: i18n.t(`notifications:warning.${reason}.body`),
    channelName: i18n.t('notifications:warning.channelName'),
  };
}
