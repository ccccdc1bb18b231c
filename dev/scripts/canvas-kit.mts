import { cpSync } from 'node:fs';
import { getRepositoryPath } from './paths.mjs';

/** Skia draws the map in a browser with this 8 MB file, which is installed and not committed. */
export function copyCanvasKit(): void {
  cpSync(
    getRepositoryPath('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm'),
    getRepositoryPath('dev/public/canvaskit.wasm'),
  );
}
