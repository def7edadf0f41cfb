import { StartupError } from '../../core/common/StartupError';

const SUPPORTED_PLATFORMS = ['linux x64', 'linux arm64', 'darwin arm64'];

/** Throws unless Valhalla ships binaries for this operating system and processor. */
export function assertSupportedPlatform(platform = `${process.platform} ${process.arch}`): void {
  if (SUPPORTED_PLATFORMS.includes(platform)) return;
  throw new StartupError(
    `The routing engine does not run on ${platform}. ` +
      'Use Linux on x64 or arm64, macOS on Apple silicon, or WSL on Windows.',
  );
}
