import dayjs from 'dayjs';

import { HOUR } from '@domain/days';

import type { Reminder, SystemNotifications } from './notifications';

/** One long timer would stand still while the computer sleeps. */
const LOOK_EVERY = 15_000;
const TOO_LATE_AFTER = HOUR;

let timer: ReturnType<typeof setInterval> | undefined;

function nextTime({ hour, minute }: Reminder) {
  const on = (day: dayjs.Dayjs) => day.hour(hour).minute(minute).startOf('minute').valueOf();
  return on(dayjs()) > Date.now() ? on(dayjs()) : on(dayjs().add(1, 'day'));
}

async function show({ title, body }: Reminder) {
  if ((await systemNotifications.readPermission()) !== 'granted') return;
  // The tag makes one notification of those that several tabs raise.
  const options = { body, icon: '/icon-192.png', tag: `reminder-${dayjs().format('YYYY-MM-DD')}` };
  try {
    new Notification(title, options).onclick = () => window.focus();
  } catch {
    // Browsers on phones let only a service worker show one.
    await (await navigator.serviceWorker.ready).showNotification(title, options);
  }
}

/** A browser has no alarms, so the reminder comes only while a tab is open. */
export const systemNotifications: SystemNotifications = {
  async readPermission() {
    if (!('Notification' in window)) return 'unavailable';
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },

  async askPermission() {
    if ('Notification' in window) await Notification.requestPermission();
  },

  async setReminder(reminder) {
    let due = nextTime(reminder);
    clearInterval(timer);
    timer = setInterval(() => {
      const lateBy = Date.now() - due;
      if (lateBy < 0) return;
      due = nextTime(reminder);
      if (lateBy < TOO_LATE_AFTER) void show(reminder);
    }, LOOK_EVERY);
  },

  clearReminder: async () => clearInterval(timer),
};
