import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'com.ghatline.app';
const BACKGROUND_COLOR = '#0f172a';
const BRAND_COLOR = '#22c55e';
const LOCATION_PERMISSION_TEXT =
  'Ghatline uses your location to find clubs near you, guide you on a ride, show you to your group if you allow it, and tell helpers where you are in an SOS.';

/** Without these a phone app crashes: at launch, or on its first map. */
const REQUIRED_BUILD_SETTINGS = [
  ['android', 'EXPO_PUBLIC_API_URL'],
  ['android', 'ANDROID_MAPS_API_KEY'],
  ['ios', 'EXPO_PUBLIC_API_URL'],
] as const;

/** A mod runs only when a native project is generated, never in development or in an export. */
function withBuildSettingChecks(config: ExpoConfig): ExpoConfig {
  return REQUIRED_BUILD_SETTINGS.reduce(
    (checkedConfig, [platform, name]) =>
      withDangerousMod(checkedConfig, [
        platform,
        (modConfig) => {
          if (process.env[name]) return modConfig;
          throw new Error(`${name} must be set for a native ${platform} build`);
        },
      ]),
    config,
  );
}

/** Plugins add background fetch and remote push, and the app uses neither. These mods run last. */
function withoutUnusedCapabilities(config: ExpoConfig): ExpoConfig {
  const configWithoutFetch = withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
  return withEntitlementsPlist(configWithoutFetch, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** The server's invitation links open the app. Phones verify such links only over HTTPS. */
function findAppLinkHost(): string | null {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  return serverUrl?.startsWith('https://') ? new URL(serverUrl).hostname : null;
}

/** `assetDirectory` is relative to the Expo project that uses the configuration. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const appLinkHost = findAppLinkHost();
  const config = withBuildSettingChecks({
    name: 'Ghatline',
    slug: 'ghatline',
    description: 'Clubs, rides, live tracking, SOS and shared costs for motorcycle riders.',
    scheme: 'ghatline',
    version,
    platforms: ['android', 'ios', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      // An SOS notification is shown during a Focus, such as Driving.
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
        // The share sheet's Save Image runs with the app's own permission.
        NSPhotoLibraryAddUsageDescription: 'Ghatline saves an invitation’s QR code when you ask.',
        // Turns are spoken with the screen locked.
        UIBackgroundModes: ['audio'],
      },
    },
    android: {
      package: APPLICATION_ID,
      // The offline cache holds contacts and rides, which stay out of cloud backups.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      intentFilters: appLinkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: { scheme: 'https', host: appLinkHost, pathPrefix: '/i/' },
            },
          ]
        : [],
      blockedPermissions: [
        'android.permission.READ_CALENDAR',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_CALENDAR',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: {
      output: 'single',
      lang: 'en-IN',
      favicon: `${assetDirectory}/favicon.png`,
      themeColor: BACKGROUND_COLOR,
    },
    experiments: { baseUrl: '/app' },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
      // Its rules also cover Android's device-to-device transfer, which ignores `allowBackup`.
      'expo-secure-store',
      [
        'expo-calendar',
        {
          calendarPermission: 'Ghatline adds a ride to your calendar when you ask.',
          writeOnlyAccess: true,
          writeOnlyCalendarPermission: false,
          remindersPermission: false,
        },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Ghatline uses Face ID before it shows your documents.' },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Ghatline uses the photos you choose for your profile, bikes and clubs.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never requested. The App Store rejects a binary that links CoreMotion without this text.
          motionUsagePermission: 'Ghatline does not read your motion or fitness activity.',
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
        },
      ],
      // Android draws only the shape of a notification icon, so it needs a transparent background.
      ['expo-notifications', { icon: `${assetDirectory}/adaptive-icon.png`, color: BRAND_COLOR }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
    ],
  });
  return withoutUnusedCapabilities(config);
}

export default createAppConfig('./assets');
