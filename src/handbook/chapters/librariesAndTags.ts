import type { Chapter } from '../types';

export const LIBRARIES_AND_TAGS: Chapter = {
  id: 'libraries-and-tags',
  title: 'Libraries, tags and search',
  summary: 'Sort things your way and find them fast',
  blocks: [
    {
      paragraph:
        'A model lives in one library, or in **Unfiled**, and can have any number of tags. Libraries suit projects; tags suit whatever cuts across them, such as a material or “Gift”.',
    },
    { heading: 'Libraries' },
    {
      bullets: [
        'Tap **+** in Libraries to create one, with a name and an icon.',
        'Tap **Edit** beside “My libraries” to rename or reorder them.',
        'Swipe a library to the left to delete it. You choose whether its models move to Unfiled or leave the catalog too.',
        'To move a model, open its menu and choose **Move to library**. To rename it, tap its name; the file keeps its own.',
      ],
    },
    { heading: 'Tags' },
    {
      paragraph:
        'Touch and hold a model in the grid, then drag it onto a tag or **New tag** at the top. You can also tap **Tag** on a model’s page and create one on the spot. Rename, recolor or delete tags under **Tags** in Settings.',
    },
    { heading: 'Search' },
    {
      paragraph:
        'Search looks in names, notes and tags as you type. Capitals and accents don’t matter, and part of a word is enough: “calib” finds “Calibration”. Tap tags to narrow the results.',
    },
  ],
};
