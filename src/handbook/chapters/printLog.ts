import type { Chapter } from '../types';

export const PRINT_LOG: Chapter = {
  id: 'print-log',
  title: 'The print log',
  summary: 'Remember what worked',
  blocks: [
    {
      paragraph:
        'Note each print, and next time you’ll know which printer and filament gave the best result.',
    },
    {
      steps: [
        'Open a model and tap **Log print**.',
        'Check the printer and filament. Your last ones are filled in, and recent ones are a tap away.',
        'Rate the quality from 1 to 5, and change the date if it wasn’t today.',
        'Add a note if you like, then tap **Save**.',
      ],
    },
    {
      paragraph:
        'Tap an entry in the print history to change or delete it. Printed models get a mark in the grid, and **Filters** can show only those that you haven’t printed yet.',
    },
    { heading: 'Quality and rating' },
    {
      paragraph:
        'Quality is how one print came out. The stars on the model’s page are what you think of the design. Neither changes the other.',
    },
  ],
};
