// Draws the Android, iOS and web app icons from mark.svg: npm run icons
import {mkdir, writeFile} from 'node:fs/promises';
import {dirname} from 'node:path';
import {renderIcon, type IconStyle} from './renderIcon';

type Icon = [path: string, style: IconStyle, size: number];

const SQUARE: IconStyle = {markSize: 92, tileRadius: 0};
const ROUNDED: IconStyle = {markSize: 100, tileRadius: 30};
const CIRCLE: IconStyle = {markSize: 92, tileRadius: 50};
// Android guarantees only the central 66 dp circle of the 108 dp layer.
const ADAPTIVE: IconStyle = {markSize: 62};
const THEMED: IconStyle = {...ADAPTIVE, isMonochrome: true};
const NOTIFICATION: IconStyle = {markSize: 118, isMonochrome: true};

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_ASSETS = 'ios/Finalka/Images.xcassets';

const androidIcons = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]): Icon[] => {
    const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
    return [
      [`${mipmap}/ic_launcher.png`, ROUNDED, 48 * scale],
      [`${mipmap}/ic_launcher_round.png`, CIRCLE, 48 * scale],
      [`${mipmap}/ic_launcher_foreground.png`, ADAPTIVE, 108 * scale],
      [`${mipmap}/ic_launcher_monochrome.png`, THEMED, 108 * scale],
      [`${drawable}/ic_notification.png`, NOTIFICATION, 24 * scale],
      [`${drawable}/launch_logo.png`, ROUNDED, 112 * scale],
    ];
  },
);

const iosIcons: Icon[] = [
  // Xcode derives the smaller app icons from this one.
  [`${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, SQUARE, 1024],
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@2x.png`, ROUNDED, 224],
  [`${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@3x.png`, ROUNDED, 336],
];

const webIcons: Icon[] = [
  ['public/icons/icon-192.png', ROUNDED, 192],
  ['public/icons/icon-512.png', ROUNDED, 512],
  ['public/icons/icon-maskable-512.png', SQUARE, 512],
  ['public/icons/apple-touch-icon.png', SQUARE, 180],
];

for (const [path, style, size] of [...androidIcons, ...iosIcons, ...webIcons]) {
  await mkdir(dirname(path), {recursive: true});
  await writeFile(path, await renderIcon(style, size));
}
