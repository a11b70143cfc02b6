import type { InputFailure } from '@/types/inputs';
import { INPUT_TOO_LARGE_MESSAGE } from '@/utils/inputSize';

export const NO_CODE_FAILURE: InputFailure = {
  headline: 'No code found in image.',
  message: 'Try a sharper or closer picture that shows the whole barcode or QR code.',
};

export const TOO_LARGE_FAILURE: InputFailure = {
  headline: INPUT_TOO_LARGE_MESSAGE,
  message: 'Copy the part that you need and paste it instead.',
};

export const UNREADABLE_FILE_FAILURE: InputFailure = {
  headline: 'Could not read the file',
  message: 'It may be damaged, not downloaded yet, or an image format that this phone cannot open.',
};

export const UNREADABLE_SHARE_FAILURE: InputFailure = {
  headline: 'Could not read what was shared',
  message: 'The other app sent no text, link or image. Copy and paste the value, or use Open File/Photo.',
};

export function createNotTextFailure(fileTypeName: string | null): InputFailure {
  return {
    headline: 'This file is not readable text',
    message:
      fileTypeName === null
        ? 'It holds binary data, or text in another encoding. Save text as UTF-8 and open it again.'
        : `Its type is ${fileTypeName}. Legible opens text files, and images with a barcode or QR code.`,
  };
}

/** Explains `refusal`, a message from `useCreateInspection`. */
export function createRefusalFailure(refusal: string): InputFailure {
  return refusal === INPUT_TOO_LARGE_MESSAGE
    ? TOO_LARGE_FAILURE
    : { headline: 'Could not inspect this', message: refusal };
}
