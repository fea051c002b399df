const { createHash } = require('node:crypto');
const { transformSync, version } = require('esbuild');

const optionsFor = (file, { transformerConfig }) => ({
  loader: file.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
  format: 'cjs',
  jsx: 'automatic',
  sourcemap: !file.includes('node_modules'),
  supported: { 'dynamic-import': false },
  tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
});

/** A Jest transformer for the files that need nothing of Babel's, at a fraction of its time. */
module.exports = {
  process(source, file, options) {
    const { code, map } = transformSync(source, optionsFor(file, options));
    return { code, map: map ? { ...JSON.parse(map), sources: [file] } : undefined };
  },
  getCacheKey: (source, file, options) =>
    createHash('sha1')
      .update(JSON.stringify([version, optionsFor(file, options), file, source]))
      .digest('hex'),
};
