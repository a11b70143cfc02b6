import { decodePng } from './decodePng';
import { findRegions } from './findRegions';
import type { GrayImage, Rectangle } from './grayImage';
import { readRegions, readWholeImage } from './readRegions';
import { addMargin, getBounds } from './region';

export type Size = { width: number; height: number };

/** An image that the platform can crop and scale, which is far faster there than in JavaScript. */
export type ImageSource = Size & {
  renderPng(crop: Rectangle, outputSize: Size): Promise<Uint8Array<ArrayBuffer>>;
};

/** Decoding the PNG is the slowest step, and its time grows with the pixel count. */
const MAX_OVERVIEW_PIXEL_COUNT = 800 * 600;
const MAX_DETAIL_PIXEL_COUNT = 640 * 480;
const MAX_DETAIL_COUNT = 3;
/** A detail view that is not enlarged at least this much shows nothing that the overview did not. */
const MIN_DETAIL_ENLARGEMENT = 1.25;

function getScale({ width, height }: Size, maxPixelCount: number): number {
  return Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
}

async function renderImage(source: ImageSource, crop: Rectangle, scale: number): Promise<GrayImage> {
  const outputSize = { width: Math.ceil(crop.width * scale), height: Math.ceil(crop.height * scale) };
  return decodePng(await source.renderPng(crop, outputSize));
}

/** Returns the text of each barcode in `source`, or an empty list. */
export async function findCodes(source: ImageSource): Promise<string[]> {
  const wholeImage = { x: 0, y: 0, width: source.width, height: source.height };
  const overviewScale = getScale(source, MAX_OVERVIEW_PIXEL_COUNT);
  const overview = await renderImage(source, wholeImage, overviewScale);
  const regions = findRegions(overview);
  const texts = readRegions(overview, regions);
  if (texts.length > 0) return texts;

  // Scaling down blurs a small code in a large photo, so the likeliest regions are rendered again in detail.
  const detailCrops = regions
    .map((region) => getBounds(addMargin(region), 1 / overviewScale, wholeImage))
    .filter((crop) => getScale(crop, MAX_DETAIL_PIXEL_COUNT) >= MIN_DETAIL_ENLARGEMENT * overviewScale)
    .slice(0, MAX_DETAIL_COUNT);
  for (const crop of detailCrops) {
    const detail = await renderImage(source, crop, getScale(crop, MAX_DETAIL_PIXEL_COUNT));
    texts.push(...readRegions(detail, findRegions(detail)));
  }
  if (texts.length > 0) return [...new Set(texts)];

  const text = readWholeImage(overview);
  return text === null ? [] : [text];
}
