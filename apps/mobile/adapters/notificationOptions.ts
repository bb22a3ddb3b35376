import notifee, { type AndroidChannel, type NotificationAndroid } from '@notifee/react-native';
import { colors } from '@tiltwatch/design-tokens';

/** Creates or renames `channel`, and returns the options that every notification shares. */
export async function prepareAndroidOptions(channel: AndroidChannel): Promise<NotificationAndroid> {
  await notifee.createChannel(channel);
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    color: colors.primary,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  };
}
