import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';

import chime from '../../../assets/sounds/rest_over.wav';
import { createTurns } from '../turns';
import type { RestAlerts } from './restAlerts.types';

const CHANNEL_ID = 'rest';
// Always the same, so that an app that was killed can cancel what it scheduled.
const NOTIFICATION_ID = 'rest-over';

export function createPhoneRestAlerts(): RestAlerts {
  const inTurn = createTurns();
  let player: AudioPlayer | undefined;

  async function sound(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    if (player) await player.seekTo(0);
    player ??= createAudioPlayer(chime);
    player.play();
  }

  return {
    async prepare(channelName) {
      // Android 13 shows its permission prompt only once a channel exists. iOS ignores this call.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
        vibrationPattern: [0, 300, 150, 300],
      });
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
    },

    async ring() {
      await Promise.all([
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
        sound(),
      ]);
    },

    schedule: (at, notice) =>
      inTurn(async () => {
        await Notifications.scheduleNotificationAsync({
          identifier: NOTIFICATION_ID,
          content: { ...notice, sound: true },
          trigger: {
            type: Notifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
          },
        });
      }),

    cancel: () =>
      inTurn(async () => {
        await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
        await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
      }),
  };
}
