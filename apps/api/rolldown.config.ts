import { defineConfig } from 'rolldown';

/** Packages load from node_modules at run time, except workspace packages and the compiler's decorator helpers. */
const EXTERNAL_PACKAGE_PATTERN = /^(?!@garbi\/|@oxc-project\/)[@a-z]/;

export default defineConfig({
  input: ['src/main.ts', 'src/create-admin.ts'],
  platform: 'node',
  external: EXTERNAL_PACKAGE_PATTERN,
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
