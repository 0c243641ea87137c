import { build, preview, type InlineConfig } from 'vite';

const configFile = 'dev/vite.config.mts';

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Builds the preview and serves it on a free port. Development mode keeps React's warnings. */
export async function startPreviewServer(
  mode: 'production' | 'development',
  extraConfig: InlineConfig = {},
): Promise<PreviewServer> {
  process.env.NODE_ENV = mode;
  const options = {
    ...extraConfig,
    configFile,
    mode,
    logLevel: 'error',
    build: { outDir: `../.cache/preview/${mode}`, emptyOutDir: true },
  } as const;
  await build(options);
  const server = await preview({
    ...options,
    preview: { host: '127.0.0.1', port: 0 },
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
