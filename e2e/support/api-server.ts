import { DEV_PUBLISHER_KEY, startApiProcess } from '../../dev/scripts/api-process.mjs';
import { createTemporaryDatabase } from '../../dev/scripts/database.mjs';
import { publishSampleContent } from '../../dev/scripts/sample-content.mjs';

export interface ApiServer {
  url: string;
  publisherKey: string;
  stop(): Promise<void>;
}

/** Starts the production build on a database of its own, with the sample content published. */
export async function startApiServer(options: { corsOrigin: string }): Promise<ApiServer> {
  const database = await createTemporaryDatabase();
  try {
    await publishSampleContent(database.url, 'build');
    const api = await startApiProcess(database.url, 'build', { CORS_ORIGINS: options.corsOrigin });
    return {
      url: api.url,
      publisherKey: DEV_PUBLISHER_KEY,
      async stop() {
        await api.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
