import type { Chapter } from '../types';

export const PRIVACY: Chapter = {
  id: 'privacy',
  title: 'Privacy',
  summary: 'What stays on your device',
  blocks: [
    {
      paragraph:
        'Meshfolio has no account, no ads and no tracking. It sees only the files and folders that you pick. Measurements, pictures and descriptions are all made on your device.',
    },
    { heading: 'With sync off' },
    {
      paragraph:
        'The app makes no network requests at all. Backups and exports go only where you send them.',
    },
    { heading: 'With sync on' },
    {
      bullets: [
        'Our server stores your catalog: libraries, tags, prints, and each model’s details, picture and file location.',
        'A model file is uploaded only when you ask for a copy.',
        'You are known by an identifier from your Apple or Google account. The server doesn’t store your name or email address.',
      ],
    },
    {
      paragraph:
        '**Delete synced data** in Settings erases all of it from the server.',
    },
  ],
};
