import type { Chapter } from '../types';

export const SYNC: Chapter = {
  id: 'sync',
  title: 'Sync',
  summary: 'One catalog on all your devices',
  blocks: [
    {
      paragraph:
        'Sync keeps your libraries, models’ details, pictures, tags and prints the same on every device. It is off until you turn on **Sync across devices** in Settings. There is nothing to sign up for: your device’s Apple or Google account identifies you, and the system asks once.',
    },
    { heading: 'On a second device' },
    {
      paragraph:
        'Model files aren’t synced, so they show as missing at first. If they are in a cloud folder, tap **Find in folder** and pick it once. For a single file, choose **Copy to cloud folder** and **Upload copy** on the first device. On the second, open the model and tap **Find file**, then **Download copy**.',
    },
    { heading: 'What the banners mean' },
    {
      bullets: [
        '**Sync pending**: you’re offline, or the server can’t be reached. Your changes are saved and will be sent later.',
        '**Sign in to your cloud account to sync**: the device was signed out. Sync waits until you tap **Sign in**.',
        'If a change didn’t sync, tap **Review** to see which one and why.',
      ],
    },
    {
      paragraph:
        'If you change the same model on two devices, the later change wins.',
    },
    { heading: 'Leaving' },
    {
      paragraph:
        '**Delete synced data** erases everything of yours from the server and turns sync off on all your devices. The catalog on each device stays.',
    },
    {
      tip: 'Apple and Google accounts are separate. To move between iPhone and Android, export JSON on one and restore it on the other.',
    },
  ],
};
