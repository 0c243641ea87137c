import type { Chapter } from '../types';

export const MEASUREMENTS: Chapter = {
  id: 'measurements',
  title: 'What the measurements mean',
  summary: 'Size, volume, weight and descriptions',
  blocks: [
    {
      paragraph:
        'Meshfolio measures every model when you import it, and again when its file changes.',
    },
    {
      bullets: [
        '**Size** is the box around the model: width, depth and height.',
        '**Surface** is the area of all its triangles.',
        '**Volume** is the space that the surface encloses.',
        '**Solid weight** is the volume times the density of the material. Tap the material to change it.',
      ],
    },
    {
      tip: 'The weight is for a completely solid print. With normal infill a bulky part weighs far less; supports add a little. A sliced 3MF project lists the slicer’s own figure for each plate.',
    },
    { heading: 'Approximate volumes' },
    {
      paragraph:
        'A surface with gaps doesn’t enclose an exact volume, so volume and weight are marked with ≈. The same goes for a project with negative parts, which aren’t subtracted. Modifiers and support blockers are never counted.',
    },
    { heading: 'A model that seems tiny or huge' },
    {
      paragraph:
        'STL, OBJ, PLY and ABC files don’t say which unit they use, so Meshfolio reads millimeters, as slicers do. A model drawn in inches comes out 25.4 times too small. The other formats carry their unit.',
    },
    { heading: 'Descriptions' },
    {
      paragraph:
        'Each description is written on your device from how the model looks, never from its name. Edit it as you like: your words stay until you tap **Regenerate**.',
    },
  ],
};
