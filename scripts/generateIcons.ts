/** Writes the app icons and splash logos of both systems. Run `npx tsx scripts/generateIcons.ts`. */
import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

interface Facet {
  pathData: string;
  color: string;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Meshfolio/Images.xcassets';

/** An isometric cube whose front faces form an M. It is centered on the origin and 100 units high. */
const FACETS: Facet[] = [
  { pathData: 'M-42.2,-25.6L0,-50V-25.6Z', color: '#efd9b4' },
  { pathData: 'M42.2,-25.6L0,-50V-25.6Z', color: '#e0c497' },
  { pathData: 'M-42.2,-25.6L0,-1.2V-25.6Z', color: '#d9b98c' },
  { pathData: 'M42.2,-25.6L0,-1.2V-25.6Z', color: '#c29d68' },
  { pathData: 'M-42.2,37.8L-21.1,50V15.9Z', color: '#22b85c' },
  { pathData: 'M-42.2,37.8L-21.1,15.9L-42.2,-20.7Z', color: '#36cd70' },
  { pathData: 'M-42.2,-20.7L-21.1,15.9L0,3.7Z', color: '#4cdd84' },
  { pathData: 'M-21.1,15.9L0,28V3.7Z', color: '#6cf09f' },
  { pathData: 'M21.1,15.9L0,28V3.7Z', color: '#25c065' },
  { pathData: 'M42.2,-20.7L21.1,15.9L0,3.7Z', color: '#1aa955' },
  { pathData: 'M42.2,37.8L21.1,15.9L42.2,-20.7Z', color: '#12944a' },
  { pathData: 'M42.2,37.8L21.1,50V15.9Z', color: '#0b7d3e' },
];

const SILHOUETTE: Facet[] = [
  { pathData: 'M-42.2,-25.6L0,-50L42.2,-25.6L0,-1.2Z', color: '#ffffff' },
  {
    pathData:
      'M-42.2,-19L0,5.4L42.2,-19V37.8L21.1,50V15.9L0,28L-21.1,15.9V50L-42.2,37.8Z',
    color: '#ffffff',
  },
];

/** An outline in each facet's own color hides the antialiasing seams between facets. */
const SEAM_WIDTH = 0.3;

function createSvg(canvasSize: number, cornerRadius: number | null): Buffer {
  const origin = -canvasSize / 2;
  const background =
    cornerRadius === null
      ? ''
      : `<radialGradient id="glow" cy="0.3" r="0.8">
           <stop stop-color="#323a36"/><stop offset="1" stop-color="#141615"/>
         </radialGradient>
         <rect x="${origin}" y="${origin}" width="${canvasSize}" height="${canvasSize}"
               rx="${cornerRadius}" fill="url(#glow)"/>`;
  const paths = FACETS.map(
    ({ pathData, color }) =>
      `<path d="${pathData}" fill="${color}" stroke="${color}"/>`,
  );
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
          viewBox="${origin} ${origin} ${canvasSize} ${canvasSize}">${background}
       <g stroke-width="${SEAM_WIDTH}" stroke-linejoin="round">${paths.join('')}</g>
     </svg>`,
  );
}

function createVectorDrawable(
  facets: Facet[],
  canvasDp: number,
  markDp: number,
): string {
  const paths = facets.map(
    ({ pathData, color }) => `    <path
      android:fillColor="${color}"
      android:pathData="${pathData}"
      android:strokeColor="${color}"
      android:strokeLineJoin="round"
      android:strokeWidth="${SEAM_WIDTH}" />\n`,
  );
  return `<!-- Written by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="${canvasDp}dp"
  android:height="${canvasDp}dp"
  android:viewportWidth="${canvasDp}"
  android:viewportHeight="${canvasDp}">
  <group
    android:scaleX="${markDp / 100}"
    android:scaleY="${markDp / 100}"
    android:translateX="${canvasDp / 2}"
    android:translateY="${canvasDp / 2}">
${paths.join('')}  </group>
</vector>
`;
}

async function generateIosImages(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await sharp(createSvg(150, 0))
    .removeAlpha()
    .toFile(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`);
  for (const scale of [2, 3]) {
    await sharp(createSvg(120, null))
      .resize(144 * scale)
      .toFile(`${IOS_ASSETS}/BootSplashLogo.imageset/logo@${scale}x.png`);
  }
}

async function generateAndroidImages(): Promise<void> {
  const drawables = {
    // A launcher may mask all but the central 66 dp circle.
    ic_launcher_foreground: createVectorDrawable(FACETS, 108, 48),
    ic_launcher_monochrome: createVectorDrawable(SILHOUETTE, 108, 46),
    bootsplash_logo: createVectorDrawable(FACETS, 288, 120),
  };
  for (const [name, xml] of Object.entries(drawables)) {
    await writeFile(`${ANDROID_RESOURCES}/drawable/${name}.xml`, xml);
  }
  // Android 7 has no adaptive icons; it scales this one down.
  await sharp(createSvg(150, 34))
    .resize(192)
    .toFile(`${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`);
}

void generateIosImages().then(generateAndroidImages);
