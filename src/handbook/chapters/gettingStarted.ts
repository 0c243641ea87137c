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
        'Choose **New library…** and give it a name, such as “Printer parts”.',
        'Tap **Folder** and pick the folder that holds your models.',
        'Tap **Done**, then tap a model to see its size and weight, or to turn it around in 3D.',
        'Open **Settings** and choose a **Backup folder**.',
      ],
    },
    { heading: 'Finding your way' },
    {
      paragraph:
        'On a phone, the tabs at the bottom lead to Libraries, Search and Settings. On a tablet, your libraries, their models and the selected model sit side by side, with search in the toolbar.',
    },
    {
      tip: 'You don’t need an account or a connection. Everything but sync works offline.',
    },
  ],
};
