import type { Chapter } from '../types';

export const GETTING_STARTED: Chapter = {
  id: 'getting-started',
  title: 'Getting started',
  summary: 'From a pile of files to a catalog',
  blocks: [
    {
      paragraph:
        'Meshfolio is a catalog of your 3D models. It remembers where each file is, measures it, draws its picture and keeps your notes and prints beside it. The files themselves stay where they are: Meshfolio never moves, renames, changes or deletes one.',
    },
    { heading: 'Your first five minutes' },
    {
      steps: [
        'In **Libraries**, tap **Import**.',
        'Name your first library, such as “Printer parts”. Leave the name empty to use the folder’s.',
        'Tap **Folder** and pick the folder that holds your models.',
        'When the import ends, tap **Done**. Then tap a model to see its size and weight, or to turn it around in 3D.',
        'Open **Settings** and choose a **Backup folder**.',
      ],
    },
    { heading: 'Finding your way' },
    {
      paragraph:
        'On a phone, the tabs at the bottom lead to Libraries, Search and Settings. On a tablet, your libraries, their models and the selected model sit side by side, with Search and Import in the toolbar and Settings in the sidebar.',
    },
    {
      tip: 'You don’t need an account or a connection. Everything but sync works offline.',
    },
  ],
};
