import type { Chapter } from '../types';

export const MISSING_FILES: Chapter = {
  id: 'missing-files',
  title: 'Missing files',
  summary: 'When a file has moved',
  blocks: [
    {
      paragraph:
        'Meshfolio checks your files when you open the app and before it opens a model. A file that it can’t find is marked **Missing** and listed under **Missing files**. Its picture, measurements, tags, notes and prints stay, and the mark goes away if the file comes back.',
    },
    { heading: 'One file' },
    {
      paragraph:
        'Open the model to see where the file was last, then tap **Locate** and pick it in its new place. **Remove** deletes the catalog entry instead.',
    },
    { heading: 'A whole folder' },
    {
      paragraph:
        'Tap **Find in folder** and pick the folder in its new place. Every missing file in it is linked again at once. Meshfolio compares the contents, so a different file with the same name is never mistaken for yours.',
    },
    {
      tip: 'A cloud file that isn’t downloaded is not missing. It downloads when you open it.',
    },
  ],
};
