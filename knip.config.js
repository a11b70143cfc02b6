module.exports = {
  entry: [
    'dev/index.tsx',
    'dev/*.config.js',
    'plugins/*.js',
    'scripts/runOnHermes.ts',
    'scripts/hermes/polyfills.ts',
    'benchmark/*Entry.ts',
  ],
  // These are referred to by path or by name in a string, in scripts/hermes.
  ignoreDependencies: ['hermes-engine-cli', '@babel/plugin-transform-unicode-property-regex'],
};
