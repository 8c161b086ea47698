// Renders the launcher, notification and splash images of both native projects from the logo.
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Permea/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];

/** The width and height of the logo's viewBox, and its size on the splash screen in points. */
const LOGO_SIZE = 96;

type Image = {filePath: string; pipeline: Sharp};

// The logo is one background <rect> under the paths of the symbol.
const logo = readFileSync('src/assets/logo.svg', 'utf8');
const squareLogo = logo.replace(/rx="\d+"/, 'rx="0"');
const roundLogo = logo.replace(/rx="\d+"/, `rx="${LOGO_SIZE / 2}"`);
const symbol = logo.replace(/<rect[^>]*>/, '');
const whiteSymbol = symbol.replace(/fill="#\w+"/g, 'fill="#FFFFFF"');

/** Renders `svg` centred in a square of `viewBoxSize` logo units, `pixelSize` pixels wide. */
function renderSvg(svg: string, viewBoxSize: number, pixelSize: number): Sharp {
  const origin = (LOGO_SIZE - viewBoxSize) / 2;
  const viewBox = [origin, origin, viewBoxSize, viewBoxSize].join(' ');
  const attributes = `viewBox="${viewBox}" width="${pixelSize}" height="${pixelSize}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, attributes)));
}

function listAndroidImages(): Image[] {
  const resources = [
    {type: 'mipmap', name: 'ic_launcher', svg: logo, viewBoxSize: 104, sizeDp: 48},
    {type: 'mipmap', name: 'ic_launcher_round', svg: roundLogo, viewBoxSize: 104, sizeDp: 48},
    // A launcher shows the central two thirds of an adaptive icon's layer.
    {type: 'mipmap', name: 'ic_launcher_foreground', svg: symbol, viewBoxSize: 150, sizeDp: 108},
    {type: 'drawable', name: 'ic_notification', svg: whiteSymbol, viewBoxSize: 76, sizeDp: 24},
    {type: 'drawable', name: 'splash_logo', svg: logo, viewBoxSize: 288, sizeDp: 288},
  ];
  return resources.flatMap(({type, name, svg, viewBoxSize, sizeDp}) =>
    Object.entries(ANDROID_SCALES).map(([density, scale]) => ({
      filePath: `${ANDROID_DIRECTORY}/${type}-${density}/${name}.png`,
      pipeline: renderSvg(svg, viewBoxSize, sizeDp * scale),
    })),
  );
}

function listIosImages(): Image[] {
  const appIcon = {
    filePath: `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    // The App Store rejects an icon with an alpha channel.
    pipeline: renderSvg(squareLogo, LOGO_SIZE, 1024).removeAlpha(),
  };
  const splashLogos = IOS_SCALES.map(scale => ({
    filePath: `${IOS_DIRECTORY}/SplashLogo.imageset/SplashLogo@${scale}x.png`,
    pipeline: renderSvg(logo, LOGO_SIZE, LOGO_SIZE * scale),
  }));
  return [appIcon, ...splashLogos];
}

async function writeImages(images: Image[]): Promise<void> {
  for (const {filePath, pipeline} of images) {
    mkdirSync(path.dirname(filePath), {recursive: true});
    await pipeline.png({compressionLevel: 9}).toFile(filePath);
  }
  console.log(`Wrote ${images.length} images`);
}

void writeImages([...listAndroidImages(), ...listIosImages()]);
