import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import {
  ImageManipulator,
  type ImageManipulatorContext,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import { findCodes } from '@/imaging';
import { BARCODE_TYPES, getBarcodeText } from './barcodes';
import { deleteCopy } from './cachedCopies';

/** Renders `context` for `consumeImage`, then frees the native bitmap, which the garbage collector cannot see. */
async function withRenderedImage<Result>(
  context: ImageManipulatorContext,
  consumeImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await consumeImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

async function readPngBytes(image: ImageRef): Promise<Uint8Array<ArrayBuffer>> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  try {
    return await new File(uri).bytes();
  } finally {
    deleteCopy(uri);
  }
}

function scanPixels(uri: string): Promise<string[]> {
  return withRenderedImage(ImageManipulator.manipulate(uri), (image) =>
    findCodes({
      width: image.width,
      height: image.height,
      renderPng: ({ x, y, width, height }, outputSize) =>
        withRenderedImage(
          ImageManipulator.manipulate(image)
            .crop({ originX: x, originY: y, width, height })
            .resize(outputSize),
          readPngBytes,
        ),
    }),
  );
}

/** Returns the distinct texts of the codes in the image at `uri`. Rejects if the image cannot be decoded. */
export async function scanImage(uri: string): Promise<string[]> {
  // iOS finds only QR codes here, and Android rejects on a phone without Google Play.
  const barcodes = await scanFromURLAsync(uri, BARCODE_TYPES).catch(() => []);
  const texts = new Set(barcodes.flatMap((barcode) => getBarcodeText(barcode) ?? []));
  return texts.size > 0 ? [...texts] : scanPixels(uri);
}
