import type { Chapter } from '../types';

export const BACKUP: Chapter = {
  id: 'backup',
  title: 'Backup and export',
  summary: 'Keep your catalog safe',
  blocks: [
    {
      paragraph:
        'Choose a **Backup folder** in Settings, ideally in your cloud drive. When you open the app and the last backup is a day old, Meshfolio saves a new one and checks it. It keeps one for each of the last 7 days on which it made any, and only ever deletes backups that this device wrote.',
    },
    {
      paragraph:
        'If the folder can’t be reached, you get a warning and Meshfolio tries again the next day. Choose the folder again if it was moved or deleted. **Back up now** works at any time.',
    },
    {
      tip: 'A backup holds your catalog: libraries, details, tags, notes and prints. It doesn’t hold the model files or their pictures, so back the files up too.',
    },
    { heading: 'Restoring' },
    {
      steps: [
        'In Settings, tap **Restore from file** and pick a backup or a JSON export.',
        'Look over what will be added.',
        'Tap **Restore**.',
      ],
    },
    {
      paragraph:
        'Restoring adds what your catalog lacks, including things that you deleted, and changes nothing else. On the same device, files link again and lost pictures are redrawn from the standard angle. On another device, or after reinstalling the app, open **Missing files** and tap **Find in folder**. With sync on, you need to be online. A backup can be up to 256 MB.',
    },
    { heading: 'Exporting' },
    {
      paragraph:
        '**Export JSON** saves the whole catalog in the same form as a backup. **Export CSV** makes a spreadsheet with one row per model, for Excel or Numbers. A CSV can’t be restored. For either, choose **Save to folder** or **Share**.',
    },
  ],
};
