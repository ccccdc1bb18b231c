import { expect, it } from 'vitest';
import { getThumbnailUrl } from '.';

const STEM = `/media/${'a'.repeat(32)}`;

it.each([
  [`${STEM}.webp`, `${STEM}.small.webp`],
  [`https://metro.example${STEM}.webp`, `https://metro.example${STEM}.small.webp`],
  [`${STEM}.small.webp`, `${STEM}.small.webp`],
  [`${STEM}.pdf`, `${STEM}.pdf`],
  ['/images/train.webp', '/images/train.webp'],
])('getThumbnailUrl maps %s to %s', (url, expected) => expect(getThumbnailUrl(url)).toBe(expected));
