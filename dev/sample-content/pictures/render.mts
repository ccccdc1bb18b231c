import sharp from 'sharp';
import { getPictureUrl, PICTURE_NAMES, type PictureName } from './catalog.mjs';
import { drawBridge, drawNight, drawTunnel } from './line-scenes.mjs';
import { drawElevator, drawEscalator, drawGates, drawPlatform } from './station-scenes.mjs';
import { HEIGHT, WIDTH } from './svg.mjs';

const SCENES: Record<PictureName, () => string[]> = {
  bridge: drawBridge,
  platform: drawPlatform,
  night: drawNight,
  escalator: drawEscalator,
  tunnel: drawTunnel,
  elevator: drawElevator,
  gates: drawGates,
};

export function renderPictures(): Promise<{ url: string; bytes: Buffer }[]> {
  return Promise.all(
    PICTURE_NAMES.map(async (name) => {
      const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${SCENES[name]().join('')}</svg>`;
      const bytes = await sharp(Buffer.from(svg))
        .jpeg({ quality: 92, chromaSubsampling: '4:4:4' })
        .toBuffer();
      return { url: getPictureUrl(name), bytes };
    }),
  );
}
