import type { Chapter } from '../types';

export const SHORTCUTS: Chapter = {
  id: 'shortcuts',
  title: 'Shortcuts and previews',
  summary: 'Voice, links and other apps',
  blocks: [
    {
      paragraph:
        'Siri and the Shortcuts app, or your Android assistant, can do six things in Meshfolio:',
    },
    {
      bullets: [
        'Search your models',
        'Open a model',
        'Convert a model',
        'Log a print',
        'Create a library',
        'Import a folder',
      ],
    },
    {
      paragraph:
        'Try “Open Wall hook in Meshfolio”. Siri and Shortcuts log the print or create the library right away. Everything else opens the right screen, filled in for you. On Android, you can also touch and hold the app’s icon.',
    },
    { heading: 'Links' },
    {
      paragraph:
        'A link such as meshfolio://search?query=gear works from notes, NFC tags and automation apps. A link never saves anything until you confirm it. If a name fits several models or none, search opens.',
    },
    { heading: 'Preview without importing' },
    {
      paragraph:
        'In the Files app on iPhone and iPad, tap an STL or 3MF to see it with its size, volume and weight. On Android, choose **Open with** or **Share**, then Meshfolio. In Meshfolio’s own preview, **Add to catalog** keeps the model.',
    },
  ],
};
