import path from 'node:path';
import { createViteConfig } from './viteConfig';

interface WebServerOptions {
  /** Serves an optimised build instead of the sources with hot reload. */
  isProduction: boolean;
  /** The directory of `index.html`; the browser entry by default. */
  rootDirectory?: string;
  port: number;
  /** The port of the Wird server, which the page reaches under `/api`. */
  apiPort: number;
}

/** Serves the browser entry, and returns its URL and a function that stops it. */
export async function startWebServer({
  isProduction,
  port,
  apiPort,
  rootDirectory = path.join(__dirname, 'browser'),
}: WebServerOptions): Promise<{
  url: string;
  stopServer: () => Promise<void>;
}> {
  const { build, createServer, preview } = await import('vite');
  const config = {
    ...(await createViteConfig(
      rootDirectory,
      isProduction ? 'production' : 'development',
    )),
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        '/api/': {
          target: `http://127.0.0.1:${apiPort}`,
          rewrite: (requestPath: string) => requestPath.slice('/api'.length),
        },
      },
    },
  };
  if (isProduction) await build(config);
  const server = isProduction
    ? await preview({ ...config, preview: { port } })
    : await (await createServer(config)).listen();
  return { url: `http://localhost:${port}`, stopServer: () => server.close() };
}
