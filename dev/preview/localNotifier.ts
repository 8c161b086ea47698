import type {LocalNotifier} from '../../src/platform/LocalNotifier';
import type {PushData} from '../../src/platform/PushClient';

const DISPLAY_DURATION_MS = 8_000;
const CLASS_NAME = 'system-notification';

const pressListeners = new Set<(data: PushData) => void>();

function removeBanner(): void {
  document.querySelector(`.${CLASS_NAME}`)?.remove();
}

/** Draws a banner in place of a system notification. */
export const localNotifier: LocalNotifier = {
  async displayNotification({title, body, data}) {
    const banner = Object.assign(document.createElement('button'), {className: CLASS_NAME});
    banner.append(Object.assign(document.createElement('strong'), {textContent: title}), body);
    banner.onclick = () => {
      banner.remove();
      pressListeners.forEach(listener => listener(data));
    };
    removeBanner();
    document.body.append(banner);
    setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
  },
  cancelAllNotifications: async () => removeBanner(),
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
