/** The source of both native projects. test/config checks what it generates. */
// Lets this file import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import blockedPermissions from './plugins/blocked-permissions.json';
import { DARK_PALETTE as dark, LIGHT_PALETTE as light } from './src/constants/colors';

const APPLICATION_ID = 'app.entretempo';

const FACE_ID_USAGE = {
  en: 'Entretempo uses Face ID to unlock the app.',
  'pt-BR': 'O Entretempo usa o Face ID para desbloquear o app.',
};

const config: ExpoConfig = {
  name: 'Entretempo',
  slug: 'entretempo',
  version,
  scheme: 'entretempo',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: light.primary,
  updates: { enabled: false },
  locales: {
    en: { ios: { NSFaceIDUsageDescription: FACE_ID_USAGE.en } },
    'pt-BR': { ios: { NSFaceIDUsageDescription: FACE_ID_USAGE['pt-BR'] } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    // All encryption is the operating system's own.
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: light.background,
    },
    allowBackup: false,
    // Never block DETECT_SCREEN_CAPTURE: expo-screen-capture needs it to load on Android 14.
    blockedPermissions,
  },
  plugins: [
    './plugins/with-local-notifications-only',
    './plugins/with-android-storage',
    './plugins/with-dialler-query',
    ['./plugins/with-android-accent-color', { light: light.primary, dark: dark.primary }],
    ['expo-router', { root: './src/app', sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.primary }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE.en }],
  ],
};

export default config;
