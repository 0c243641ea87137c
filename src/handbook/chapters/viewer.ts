import type { Chapter } from '../types';

export const VIEWER: Chapter = {
  id: 'viewer',
  title: 'The 3D viewer',
  summary: 'Look a model over before you print',
  blocks: [
    {
      paragraph:
        'On a model’s page, tap its picture to open it in 3D. The viewer shows STL, 3MF and USDZ files on a grid in real millimeters.',
    },
    {
      bullets: [
        'Drag with one finger to rotate.',
        'Pinch to zoom, and drag with two fingers to move the model.',
        'Double-tap, or tap **Reset**, to return to the first view.',
        'Tap **Wireframe** to see the triangles, and **Solid** to go back.',
        'Tap **Front**, **Side** or **Top** for a straight view.',
      ],
    },
    {
      paragraph:
        'Found a better angle? Open the viewer’s menu and choose **Use this view as thumbnail**. **Restore automatic thumbnail** undoes that.',
    },
    { heading: 'Slicer projects and large models' },
    {
      paragraph:
        'A 3MF project keeps the scale and the copies that you set in your slicer. Tap a plate on the model’s page to see it alone. Above 2 million triangles, the viewer shows a simplified model and says so; the measurements always use every triangle.',
    },
    { heading: 'Converting' },
    {
      paragraph:
        'OBJ, PLY, FBX, DAE and ABC files have a picture but no live preview. Choose **Convert** in a model’s menu to make an STL for your slicer, or a USDZ, which keeps the colors. The result is always a new file: tap **Save to folder** or **Share**.',
    },
  ],
};
