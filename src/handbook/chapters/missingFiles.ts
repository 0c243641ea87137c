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
        'Open the model and tap **Find file** to see where it was last. Tap **Locate** and pick it in its new place. **Remove** deletes the catalog entry instead.',
    },
    { heading: 'A whole folder' },
    {
      paragraph:
        'In **Missing files**, tap **Find in folder** and pick the folder in its new place. Every missing file in it is linked again at once. Meshfolio knows a measured model by its contents, so a renamed file is found, and a different file with the same name isn’t mistaken for it.',
    },
    {
      tip: 'A cloud file that isn’t downloaded is not missing. It downloads when you open it.',
    },
  ],
};
