import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

/**
 * Bundles src/ and domain/. The result also needs node_modules/, migrations/ and public/ in the
 * parent of `outputDirectory`.
 */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: {
      main: 'src/main.ts',
      cli: 'src/cli.ts',
      'import-worker': 'src/import/import-worker.ts',
      'payroll-xlsx-worker': 'src/export/payroll/payroll-xlsx-worker.ts',
    },
    outdir: outputDirectory,
    // domain/'s own tsconfig.json must not change how its files are compiled here.
    tsconfig: 'tsconfig.json',
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
  });
}
