import { copyCanvasKit } from './canvas-kit.mjs';
import { API_PORT, APP_PORT, runDevStack } from './dev-stack.mjs';
import { runScript } from './run-script.mjs';

await runScript(async () => {
  copyCanvasKit();
  await runDevStack({
    apiHost: '127.0.0.1',
    apiUrl: `http://localhost:${API_PORT}`,
    appDirectory: 'dev',
    appUrl: `http://localhost:${APP_PORT}`,
    expoArguments: '--web',
  });
});
