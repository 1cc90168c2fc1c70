/** Draws PNG images in code, for the demo data and for tests. */

import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

import type { ApiClient } from '@/api/client';
import { uploadMedia } from '@/api/media';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const RGB_8_BIT_FORMAT = Buffer.from([8, 2, 0, 0, 0]);
const BYTES_PER_PIXEL = 3;

function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

export function encodePngChunk(type: string, ...data: Buffer[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([encodeUint32(body.length - type.length), body, encodeUint32(crc32(body))]);
}

export function encodePng(
  width: number,
  height: number,
  rows: Buffer,
  metadataChunks: Buffer[] = [],
): Buffer<ArrayBuffer> {
  return Buffer.concat([
    PNG_SIGNATURE,
    encodePngChunk('IHDR', encodeUint32(width), encodeUint32(height), RGB_8_BIT_FORMAT),
    ...metadataChunks,
    encodePngChunk('IDAT', deflateSync(rows)),
    encodePngChunk('IEND'),
  ]);
}

/** `getColor` returns the color of a pixel as `0xRRGGBB`. */
export function drawPng(
  width: number,
  height: number,
  getColor: (x: number, y: number) => number = () => 0xb45309,
): Buffer<ArrayBuffer> {
  // Each row starts with its filter type, which is 0 for none.
  const rowLength = 1 + width * BYTES_PER_PIXEL;
  const rows = Buffer.alloc(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      rows.writeUIntBE(getColor(x, y), y * rowLength + 1 + x * BYTES_PER_PIXEL, BYTES_PER_PIXEL);
    }
  }
  return encodePng(width, height, rows);
}

/** Returns the media key, which only the member of `client` may attach to a record. */
export async function uploadPng(client: ApiClient, png = drawPng(64, 48)): Promise<string> {
  const file = new File([png], 'image.png', { type: 'image/png' });
  return (await uploadMedia(client, { key: randomUUID(), file })).key;
}
