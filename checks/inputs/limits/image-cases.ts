/** The limits on an image, and on the images of a record and of a department. */

import { deflateSync } from 'node:zlib';

import type { ApiMember } from '@dev/api-users';
import { drawPng, encodePng, encodePngChunk, uploadPng } from '@dev/images';

import {
  CREATED,
  type FileCase,
  type LimitCase,
  listFileSizeCases,
  listUploadCases,
} from './cases';
import { buildForm, MIB, postJson, sendRequest } from './requests';

/** The check's `MEDIA_QUOTA_BYTES`, in place of the default of 100 GiB. */
export const MEDIA_QUOTA_BYTES = 200_000;

const TOO_MANY_PIXELS = { status: 422, text: '25000000 pixels' };
const UNSUPPORTED_FORMAT = { status: 422, text: 'JPEG, PNG or WebP' };

const buildEmptyPng = (width: number, height: number) => encodePng(width, height, Buffer.alloc(0));

/** A one-pixel image whose `chunkType` chunk decompresses to 500 MiB. */
function buildPngWithMetadata(chunkType: string): Buffer {
  const content = deflateSync(Buffer.alloc(500 * MIB, 'a'));
  return encodePng(1, 1, Buffer.alloc(4), [
    encodePngChunk(chunkType, Buffer.from('name\0\0'), content),
  ]);
}

const parseHex = (...parts: string[]) => Buffer.from(parts.join('').replaceAll(' ', ''), 'hex');

/** The start-of-image, frame, scan and end-of-image segments. */
const JPEG_65535_SQUARE = parseHex(
  'ffd8',
  'ffc0 000b 08 ffff ffff 01 011100',
  'ffda 0008 01 0100 003f00',
  'ffd9',
);
/** The RIFF header, and a lossless frame header with both 14-bit edges at their maximum. */
const WEBP_16383_SQUARE = parseHex(
  '52494646 12000000 57454250',
  '5650384c 06000000 2f febfff0f 00',
);

const FILE_CASES: FileCase[] = [
  ['PNG of 5,000 x 5,000 pixels', CREATED, () => drawPng(5000, 5000)],
  ['PNG of 65,535 x 381 pixels', CREATED, () => drawPng(65_535, 381)],
  ['PNG of 5,001 x 5,000 pixels', TOO_MANY_PIXELS, () => buildEmptyPng(5001, 5000)],
  ['PNG of 25,000,000 x 1 pixels', TOO_MANY_PIXELS, () => drawPng(25e6, 1)],
  ['PNG of a billion pixels on each edge', TOO_MANY_PIXELS, () => buildEmptyPng(1e9, 1e9)],
  ['JPEG of 65,535 x 65,535 pixels', TOO_MANY_PIXELS, () => JPEG_65535_SQUARE],
  ['WebP of 16,383 x 16,383 pixels', TOO_MANY_PIXELS, () => WEBP_16383_SQUARE],
  ['PNG with a color profile of 500 MiB', CREATED, () => buildPngWithMetadata('iCCP')],
  ['PNG with a comment of 500 MiB', CREATED, () => buildPngWithMetadata('zTXt')],
  ['GIF', UNSUPPORTED_FORMAT, () => Buffer.from('GIF89a\x01\0\x01\0\0\0\0;')],
  ['SVG', UNSUPPORTED_FORMAT, () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
];

async function fillMediaQuota(admin: ApiMember) {
  const form = buildForm(drawPng(400, 400));
  // Each upload stores over 1,000 bytes.
  for (let count = 0; count < MEDIA_QUOTA_BYTES / 1000; count++) {
    const response = await sendRequest(admin, '/media', form);
    if (response.status !== 201 && count > 0) return response;
  }
  throw new Error(`uploads exceeded MEDIA_QUOTA_BYTES (${MEDIA_QUOTA_BYTES})`);
}

async function attachPhotos(admin: ApiMember, photoCount: number) {
  const body = { name: 'Mill', address: '12 Elm Street' };
  const { id: occupancyId } = await admin.client.request('post', '/occupancies', { body });
  const photoKeys = await Promise.all(
    Array.from({ length: photoCount }, () => uploadPng(admin.client)),
  );
  return postJson(admin, '/inspections', {
    occupancyId,
    date: '2026-01-01',
    result: 'pass',
    photoKeys,
  });
}

export const IMAGE_CASES: LimitCase[] = [
  // A decoder ignores the zeros after the last chunk.
  ...listFileSizeCases('/media', 15 * MIB, (byteCount) =>
    Buffer.concat([drawPng(8, 8)], byteCount),
  ),
  ...listUploadCases('/media', FILE_CASES),
  ...[20, 21].map((photoCount): LimitCase => ({
    name: `${photoCount} photos on a record`,
    expected: photoCount > 20 ? { status: 422, text: 'at most 20' } : CREATED,
    sendRequest: (admin) => attachPhotos(admin, photoCount),
  })),
  {
    name: 'Uploads up to the media quota, and one more',
    expected: { status: 413, text: `MEDIA_QUOTA_BYTES (${MEDIA_QUOTA_BYTES})` },
    sendRequest: fillMediaQuota,
  },
];
