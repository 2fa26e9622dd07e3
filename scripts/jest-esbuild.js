const { transformSync } = require('esbuild');

/** A Jest transformer for libraries that need nothing of Babel, which is many times slower. */
module.exports.process = (source, sourcefile, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile,
    sourcemap: true,
    loader: /\.(tsx?)$/.exec(sourcefile)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
