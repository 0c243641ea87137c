import type { Chapter } from '../types';

export const LARGE_COLLECTIONS: Chapter = {
  id: 'large-collections',
  title: 'Thousands of models',
  summary: 'Select, stack, filter and tidy up',
  blocks: [
    { heading: 'Change many at once' },
    {
      paragraph:
        'Choose **Select** in the grid’s menu or in search results, and tap models or **Select all**. Then tag, move, favorite or delete them together. **Undo** takes it back.',
    },
    { heading: 'Stacks and filters' },
    {
      paragraph:
        '**Stack by folder** shows the parts of one design as a single stack; tap it to see them. **Filters** narrows the grid by format, rating, or whether you have printed a model.',
    },
    { heading: 'New and renamed files' },
    {
      paragraph:
        'Pull the grid down, or choose **Check for new files**. Meshfolio looks through the folders that you imported and offers what is new. Renamed and moved files keep their tags and prints, and models that you deleted from the catalog stay deleted.',
    },
    { heading: 'Duplicates' },
    {
      paragraph:
        'When files have identical contents, **Duplicates** appears in Libraries. Merge one set of copies or tap **Merge all**: one entry stays, with all the tags, notes and prints. Every file stays on your device. If two devices imported the same files before syncing, **Merge these** joins just those.',
    },
    { heading: 'What a 3MF already knows' },
    {
      paragraph:
        'If the file names its designer and license, they are on the model’s page, along with each plate’s size, print time and sliced weight.',
    },
  ],
};
