import type { Chapter } from '../types';

export const IMPORTING: Chapter = {
  id: 'importing',
  title: 'Importing',
  summary: 'Files, folders and formats',
  blocks: [
    {
      paragraph:
        'Tap **Import**, choose a library or **New library…**, then pick **Files** or a **Folder**. A folder is searched with all of its subfolders. Meshfolio reads STL, 3MF, USDZ, OBJ, PLY, FBX, DAE and ABC.',
    },
    {
      paragraph:
        'Models appear at once; pictures and measurements follow, starting with the ones on screen. Tap **Keep browsing** to carry on meanwhile. If you close the app, it picks up where it left off.',
    },
    { heading: 'What is left out' },
    {
      bullets: [
        'Files of other kinds, such as images and G-code. They are listed as skipped. Unzip downloads first.',
        'Files that are already in your catalog.',
        'Anything past 5,000 new files in one go. Tap **Import the rest** to continue.',
      ],
    },
    { heading: 'When a file can’t be read' },
    {
      paragraph:
        'A damaged or unfinished file is still added, marked **Unreadable**, and its page says what is wrong. Downloading or exporting it again usually helps. STL and 3MF files can be up to 1 GB and the others up to 256 MB, with at most 20 million triangles.',
    },
    {
      tip: 'Import folders when you can. Meshfolio can check a folder for new files later, and Android lets an app keep only a few hundred separately picked files. If Android won’t let you pick Download itself, pick a folder inside it.',
    },
  ],
};
