// Redraws the app's icon for both platforms: npx tsx scripts/drawIcons.ts. Needs ImageMagick.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/PlanterTracker/Images.xcassets';
const NAVY = '#133E87';
const SKY = '#B1F0F7';
const WHITE = '#FFFFFF';

/** Android's adaptive icon: a square of 108, of which the middle 72 is shown. */
const CANVAS = 108;
const SHOWN = 72;
const MARK = 60;
const LAUNCHER_PX = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
const LAUNCH_MARK_PT = 144;
const SUPERSAMPLED_PX = 2048;

interface Shape {
  path: string;
  colour: string;
  /** A line of this width; without it the path is filled. */
  stroke?: number;
}

/** A seedling inside the ring of a weight card. */
const SHAPES: Shape[] = [
  {
    path: 'M34.55,74.95 A27.5,27.5 0 1 1 73.45,74.95 A2.5,2.5 0 0 1 69.91,71.41 A22.5,22.5 0 1 0 38.09,71.41 A2.5,2.5 0 0 1 34.55,74.95 Z',
    colour: SKY,
  },
  {path: 'M54,74 L54,57', colour: WHITE, stroke: 3.6},
  {path: 'M54,62 C45,63 39,57.5 39,49 C48,48.5 54,53 54,62 Z', colour: WHITE},
  {
    path: 'M53,57.5 C52.5,47.5 58.5,41.5 68,42 C68.5,51.5 63,58 53,57.5 Z',
    colour: WHITE,
  },
  {path: 'M46,74 L62,74', colour: WHITE, stroke: 3.6},
];

/** The middle `side` units of the canvas, as a vector drawable. */
function writeVector(name: string, side: number, sizeDp: number): void {
  const shift = (side - CANVAS) / 2;
  const paths = SHAPES.map(({path, colour, stroke}) => {
    const paint = stroke
      ? `android:strokeColor="${colour}" android:strokeWidth="${stroke}" android:strokeLineCap="round"`
      : `android:fillColor="${colour}"`;
    return `        <path android:pathData="${path}" ${paint} />`;
  });
  writeFileSync(
    `${ANDROID}/drawable/${name}.xml`,
    `<!-- Written by scripts/drawIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp" android:viewportWidth="${side}" android:viewportHeight="${side}">
    <group android:translateX="${shift}" android:translateY="${shift}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

/** The App Store refuses an icon with an alpha channel, so a square is written without one. */
function writePng(
  file: string,
  sizePx: number,
  ground: 'square' | 'disc' | 'none',
): void {
  const scale = SUPERSAMPLED_PX / SHOWN;
  const middle = CANVAS / 2;
  const shift = (SHOWN - CANVAS) / 2;
  const drawing = [
    `scale ${scale},${scale} translate ${shift},${shift} stroke-linecap round`,
    ground === 'disc'
      ? `fill '${NAVY}' circle ${middle},${middle} ${middle},${middle + SHOWN / 2 - 1}`
      : '',
    ...SHAPES.map(({path, colour, stroke}) =>
      stroke
        ? `fill none stroke '${colour}' stroke-width ${stroke} path '${path}'`
        : `stroke none fill '${colour}' path '${path}'`,
    ),
  ].join(' ');
  const square = ground === 'square';
  execFileSync('convert', [
    ...[
      '-size',
      `${SUPERSAMPLED_PX}x${SUPERSAMPLED_PX}`,
      `xc:${square ? NAVY : 'none'}`,
    ],
    ...['-draw', drawing, '-resize', `${sizePx}x${sizePx}`, '-strip'],
    `${square ? 'PNG24' : 'PNG32'}:${file}`,
  ]);
}

writeVector('ic_mark', CANVAS, CANVAS);
writeVector('ic_notification', MARK, 24);
for (const [density, sizePx] of Object.entries(LAUNCHER_PX)) {
  writePng(`${ANDROID}/mipmap-${density}/ic_launcher.png`, sizePx, 'disc');
}
writePng(`${IOS}/AppIcon.appiconset/icon.png`, 1024, 'square');
for (const scale of [2, 3]) {
  writePng(
    `${IOS}/LaunchMark.imageset/mark@${scale}x.png`,
    LAUNCH_MARK_PT * scale,
    'none',
  );
}
