import { decodePng } from './decodePng';
import { findRegions } from './findRegions';
import type { GrayImage, Rectangle, Size } from './grayImage';
import { readRegions, readWholeImage } from './readRegions';
import { addMargin, getBounds, type Region } from './region';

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

/** Renders the likeliest `regions` again in detail, because downscaling blurs a small code in a large photo. */
async function readDetails(source: ImageSource, regions: Region[], overviewScale: number): Promise<string[]> {
  const crops = regions
    .map((region) => getBounds(addMargin(region), 1 / overviewScale, source))
    .filter((crop) => getScale(crop, MAX_DETAIL_PIXEL_COUNT) >= MIN_DETAIL_ENLARGEMENT * overviewScale)
    .slice(0, MAX_DETAIL_COUNT);
  const texts: string[] = [];
  for (const crop of crops) {
    const detail = await renderImage(source, crop, getScale(crop, MAX_DETAIL_PIXEL_COUNT));
    texts.push(...readRegions(detail, findRegions(detail)));
  }
  return [...new Set(texts)];
}

/** Returns the text of each barcode in `source`, or an empty list. */
export async function findCodes(source: ImageSource): Promise<string[]> {
  const wholeImage = { x: 0, y: 0, width: source.width, height: source.height };
  const overviewScale = getScale(source, MAX_OVERVIEW_PIXEL_COUNT);
  const overview = await renderImage(source, wholeImage, overviewScale);
  const regions = findRegions(overview);
  const overviewTexts = readRegions(overview, regions);
  if (overviewTexts.length > 0) return overviewTexts;

  const detailTexts = await readDetails(source, regions, overviewScale);
  if (detailTexts.length > 0) return detailTexts;

  const text = readWholeImage(overview);
  return text === null ? [] : [text];
}
