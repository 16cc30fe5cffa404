const { transformSync } = require('esbuild');

// The server is built with esbuild, so its tests are compiled the same way.
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, { sourcefile, loader: 'ts', format: 'cjs', target: 'node20', sourcemap: true }),
};
