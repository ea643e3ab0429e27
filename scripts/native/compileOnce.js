// Metro compiles every file for each platform, though the result differs only where it inlines one of these.
const READS_PLATFORM = /\.\s*(OS|select)\b/;

const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const metro = require(require('../../metro.config').transformerPath);

exports.getCacheKey = metro.getCacheKey;

exports.transform = async (config, root, path, source, options) => {
  const compile = () => metro.transform(config, root, path, source, options);
  if (options.type === 'asset' || READS_PLATFORM.test(source)) {
    return compile();
  }
  const saved = join(process.env.COMPILED_DIR, encodeURIComponent(path));
  if (!existsSync(saved)) {
    writeFileSync(saved, JSON.stringify(await compile()));
  }
  return JSON.parse(readFileSync(saved, 'utf8'));
};
