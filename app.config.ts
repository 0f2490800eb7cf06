import type { ExpoConfig } from 'expo/config'

const APPLICATION_ID = 'app.rollbell'
const BRAND_COLOUR = '#0a6650'

function describeCollectedData(dataType: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  }
}

function describeAccessedApi(category: string, reasonCode: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reasonCode],
  }
}

const config: ExpoConfig = {
  name: 'Rollbell',
  slug: 'rollbell',
  scheme: 'rollbell',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Local networking covers IP addresses and .local names, which a development build needs. Other hosts need TLS.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        describeCollectedData('EmailAddress', true),
        describeCollectedData('Name', true),
        describeCollectedData('UserID', true),
        describeCollectedData('DeviceID', true),
        describeCollectedData('PhotosorVideos', true),
        describeCollectedData('OtherUserContent', true),
        describeCollectedData('CrashData', false),
      ],
      NSPrivacyAccessedAPITypes: [
        describeAccessedApi('UserDefaults', 'CA92.1'),
        describeAccessedApi('FileTimestamp', 'C617.1'),
        describeAccessedApi('SystemBootTime', '35F9.1'),
        describeAccessedApi('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Without it, Android 12 and later may deliver a reminder after the class has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECORD_AUDIO'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOUR,
    },
  },
  plugins: [
    '@react-native-community/datetimepicker',
    // Uploads source maps during a release build. It reads SENTRY_AUTH_TOKEN from the build's environment.
    ['@sentry/react-native/expo', { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT }],
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    'expo-font',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Rollbell uses the camera to read your timetable, so you don’t have to type it.',
        photosPermission: 'Rollbell reads the timetable in the photo you choose, so you don’t have to type it.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOUR, enableBackgroundRemoteNotifications: true },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#ffffff',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0f1713' },
      },
    ],
    'expo-status-bar',
  ],
}

export default config
