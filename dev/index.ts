/** Browser preview entry: the app with a stand-in for each device feature. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/create-app';
import { cipher } from '@/services/device/cipher';

import { DateTimePicker } from './stand-ins/date-time-picker';
import { exportFiles, shareSheet } from './stand-ins/exports';
import { deviceAuthenticator, screenPrivacy } from './stand-ins/privacy';
import { reminderScheduler } from './stand-ins/reminder-scheduler';
import { readState } from './stand-ins/state';
import { keyValueStore, secureStore } from './stand-ins/storage';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000';

registerRootComponent(
  createApp({
    apiBaseUrl: readState().apiBaseUrl ?? DEFAULT_API_URL,
    secureStore,
    keyValueStore,
    // expo-crypto runs on the browser's Web Crypto, so the preview encrypts as a phone does.
    cipher,
    reminderScheduler,
    DateTimePicker,
    exportFiles,
    shareSheet,
    deviceAuthenticator,
    screenPrivacy,
  }),
);
