// Writes the launcher icons, the launch images and the in-app logo from
// src/assets/icon.svg.
import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';

import initializeCanvasKit from 'canvaskit-wasm';

import {readProjectFile, resolveProjectPath} from './project.mjs';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Talakita/Images.xcassets';

// In SVG units. A launcher shows the centered 72 of an adaptive icon's 108.
const VIEW_BOX_SIZE = 108;
const ICON_CROP_SIZE = 72;

const CORNER_RADIUS_RATIO = 0.225;
const LAUNCH_IMAGE_POINTS = 288;

// Only Android 7 uses these. Later versions use the adaptive icon.
const LEGACY_ICON_PIXEL_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const canvasKit = await initializeCanvasKit();
const svg = readProjectFile('src/assets/icon.svg');
const backgroundColor = canvasKit.parseColorString(
  getSvgAttribute('rect', 'fill'),
);
const markPathData = getSvgAttribute('path', 'd').trim().replace(/\s+/g, ' ');

function getSvgAttribute(elementName, attributeName) {
  const pattern = new RegExp(`<${elementName}[^>]* ${attributeName}="([^"]+)"`);
  const match = svg.match(pattern);
  if (!match) {
    throw new Error(`icon.svg has no <${elementName}> with "${attributeName}"`);
  }
  return match[1];
}

function createPaint(color) {
  const paint = new canvasKit.Paint();
  paint.setColor(color);
  paint.setAntiAlias(true);
  return paint;
}

/** Scales the centered `cropSize` SVG units to `pixelSize` pixels. */
function drawMark(canvas, pixelSize, cropSize) {
  const markPath = canvasKit.Path.MakeFromSVGString(markPathData);
  markPath.setFillType(canvasKit.FillType.EvenOdd);
  const scale = pixelSize / cropSize;
  const cropOffset = (VIEW_BOX_SIZE - cropSize) / 2;
  canvas.scale(scale, scale);
  canvas.translate(-cropOffset, -cropOffset);
  canvas.drawPath(markPath, createPaint(canvasKit.WHITE));
}

function renderImage(pixelSize, drawContent) {
  const surface = canvasKit.MakeSurface(pixelSize, pixelSize);
  surface.getCanvas().clear(canvasKit.TRANSPARENT);
  drawContent(surface.getCanvas());
  return surface.makeImageSnapshot();
}

function renderRoundedIcon(pixelSize) {
  const bounds = canvasKit.XYWHRect(0, 0, pixelSize, pixelSize);
  const radius = pixelSize * CORNER_RADIUS_RATIO;
  return renderImage(pixelSize, canvas => {
    canvas.drawRRect(
      canvasKit.RRectXY(bounds, radius, radius),
      createPaint(backgroundColor),
    );
    drawMark(canvas, pixelSize, ICON_CROP_SIZE);
  });
}

function renderSquareIcon(pixelSize) {
  return renderImage(pixelSize, canvas => {
    canvas.clear(backgroundColor);
    drawMark(canvas, pixelSize, ICON_CROP_SIZE);
  });
}

function renderLaunchImage(pixelSize) {
  return renderImage(pixelSize, canvas => {
    drawMark(canvas, pixelSize, VIEW_BOX_SIZE);
  });
}

function removeAlphaChannel(image) {
  const imageInfo = {
    ...image.getImageInfo(),
    colorSpace: canvasKit.ColorSpace.SRGB,
  };
  const pixels = image.readPixels(0, 0, imageInfo);
  return canvasKit.MakeImage(
    {...imageInfo, alphaType: canvasKit.AlphaType.Opaque},
    pixels,
    pixels.length / image.height(),
  );
}

function buildVectorDrawable() {
  return `<!-- Generated from src/assets/icon.svg by scripts/generateIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${VIEW_BOX_SIZE}dp"
    android:height="${VIEW_BOX_SIZE}dp"
    android:viewportWidth="${VIEW_BOX_SIZE}"
    android:viewportHeight="${VIEW_BOX_SIZE}">
    <path
        android:fillColor="#ffffff"
        android:fillType="evenOdd"
        android:pathData="${markPathData}" />
</vector>
`;
}

function writeAsset(relativePath, content) {
  const outputPath = resolveProjectPath(relativePath);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  writeFileSync(outputPath, content);
  console.log(`Wrote ${relativePath}`);
}

function writePng(relativePath, image) {
  writeAsset(relativePath, image.encodeToBytes());
}

writePng('src/assets/logo.png', renderRoundedIcon(192));

writeAsset(
  `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
  buildVectorDrawable(),
);
for (const [density, pixelSize] of Object.entries(LEGACY_ICON_PIXEL_SIZES)) {
  writePng(
    `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
    renderRoundedIcon(pixelSize),
  );
}

// Xcode derives the other sizes. The App Store rejects an alpha channel.
writePng(
  `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
  removeAlphaChannel(renderSquareIcon(1024)),
);
for (const scale of [2, 3]) {
  writePng(
    `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark@${scale}x.png`,
    renderLaunchImage(LAUNCH_IMAGE_POINTS * scale),
  );
}
