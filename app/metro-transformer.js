const upstreamTransformer = require('@expo/metro-config/babel-transformer');

/** Exports the prebuilt pdf.js worker as text. Compiling it would add minutes to each export. */
function transform(file) {
  return upstreamTransformer.transform(
    file.filename.endsWith('pdf.worker.min.mjs')
      ? { ...file, src: `export default ${JSON.stringify(file.src)};` }
      : file,
  );
}

module.exports = { ...upstreamTransformer, transform };
