/** Reads big-endian values in order. A read past the end gives what is left and sets `isTruncated`. */
export class ByteReader {
  offset = 0;
  isTruncated = false;

  constructor(private readonly bytes: Uint8Array) {}

  get hasMore(): boolean {
    return this.offset < this.bytes.length;
  }

  readBytes(byteCount: number): Uint8Array {
    const bytes = this.bytes.subarray(this.offset, this.offset + byteCount);
    this.offset += bytes.length;
    this.isTruncated ||= bytes.length < byteCount;
    return bytes;
  }

  /** The result is exact up to 2^53. */
  readUnsigned(byteCount: number): number {
    return this.readBytes(byteCount).reduce((value, byte) => value * 256 + byte, 0);
  }

  /** Reads a length of `lengthSize` bytes and then that many bytes. The default is the SSH `string` type. */
  readPrefixedBytes(lengthSize = 4): Uint8Array {
    return this.readBytes(this.readUnsigned(lengthSize));
  }
}
