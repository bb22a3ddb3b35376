import { fileURLToPath } from 'node:url';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../preview/viteConfig';

/** Writes a production build of app.html and home.html to `outputDirectory`. */
export async function buildPreview(outputDirectory: string): Promise<void> {
  const input = ['app.html', 'home.html'].map((fileName) =>
    fileURLToPath(new URL(`../preview/${fileName}`, import.meta.url)),
  );
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: outputDirectory, emptyOutDir: false, rolldownOptions: { input } },
    }),
  );
}
