import { parseArgs } from 'node:util';
import { buildContent } from '../content/buildContent';
import { startDevServer } from './server';
import { startWebServer } from './startWebServer';

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({
    options: { production: { type: 'boolean', default: false } },
  });
  const apiPort = Number(process.env.PORT ?? 3000);
  await buildContent({ isRelease: false });
  await startDevServer(apiPort);
  const { url } = await startWebServer({
    isProduction: values.production,
    port: Number(process.env.WEB_PORT ?? 5173),
    apiPort,
  });
  console.log(`Wird is running at ${url}`);
}

startDevelopment().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
