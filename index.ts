/** Phone entry: the app on the device's own features. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { AndroidPicker } from '@/components/date-time-picker/android-picker';
import { IosPicker } from '@/components/date-time-picker/ios-picker';
import { createApp } from '@/create-app';
import { parseApiBaseUrl } from '@/services/device/api-base-url';
import { cipher } from '@/services/device/cipher';
import { deviceAuthenticator } from '@/services/device/device-authenticator';
import { exportFiles } from '@/services/device/export-files';
import { reminderScheduler } from '@/services/device/reminder-scheduler';
import { screenPrivacy } from '@/services/device/screen-privacy';
import { secureStore } from '@/services/device/secure-store';
import { shareSheet } from '@/services/device/share-sheet';

registerRootComponent(
  createApp({
    apiBaseUrl: parseApiBaseUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__),
    secureStore,
    keyValueStore: AsyncStorage,
    cipher,
    reminderScheduler,
    DateTimePicker: Platform.OS === 'ios' ? IosPicker : AndroidPicker,
    exportFiles,
    shareSheet,
    deviceAuthenticator,
    screenPrivacy,
  }),
);
