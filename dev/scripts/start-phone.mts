import { networkInterfaces } from 'node:os';
import { API_PORT, APP_PORT, runDevStack } from './dev-stack.mjs';
import { runScript } from './run-script.mjs';

/** `REACT_NATIVE_PACKAGER_HOSTNAME` is Expo's own setting for a computer on several networks. */
function getLanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('No network address found. Join the phone’s network first.');
  return address;
}

await runScript(async () => {
  const address = getLanAddress();
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME = address;
  await runDevStack({
    apiHost: '0.0.0.0',
    apiUrl: `http://${address}:${API_PORT}`,
    appDirectory: 'apps/mobile',
    appUrl: `exp://${address}:${APP_PORT}`,
    expoArguments: '',
  });
});
