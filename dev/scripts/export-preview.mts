import { copyCanvasKit } from './canvas-kit.mjs';
import { runExpo } from './expo-cli.mjs';
import { getRepositoryPath } from './paths.mjs';

// The production build of the browser preview, in dev/dist, for browser tests and benchmarks.
copyCanvasKit();
runExpo(getRepositoryPath('dev'), ['export', '--platform', 'web']);
