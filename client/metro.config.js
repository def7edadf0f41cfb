module.exports = {
  ...require('./createMetroConfig')(__dirname),
  // The address is inlined into the bundle, and Metro's cache key ignores the environment.
  cacheVersion: `api:${process.env.EXPO_PUBLIC_API_URL ?? ''}`,
};
