import { createDatabaseIfMissing, getDatabaseUrl } from './database.mjs';
import { runScript } from './run-script.mjs';
import { publishSampleContent } from './sample-content.mjs';

await runScript(async () => {
  await createDatabaseIfMissing(getDatabaseUrl());
  await publishSampleContent(getDatabaseUrl(), 'source');
  console.log('Published the sample content.');
});
