import { fileURLToPath } from 'node:url';
import { ConsoleLogger } from '@nestjs/common';
import { loadConfig } from './common/config/app-config';
import { getErrorMessage } from './common/logger/error-message';
import { createApp } from './create-app';

const BUILT_DESK_DIRECTORY = fileURLToPath(new URL('../../desk/dist', import.meta.url));

async function startServer(): Promise<void> {
  const config = loadConfig({ DESK_DIRECTORY: BUILT_DESK_DIRECTORY, ...process.env });
  const logger = new ConsoleLogger({ json: true, logLevels: [config.logLevel] });
  const app = await createApp(config);
  await app.init();
  app.useLogger(logger);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(config.port, config.host);
  logger.log(`Listening on ${await app.getUrl()}`, 'Server');
}

try {
  await startServer();
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}
