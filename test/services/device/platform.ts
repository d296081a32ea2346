import { Platform } from 'react-native';

// Each defines its test under one Jest preset and nothing under the other.
export const testOnAndroid = (...args) => Platform.OS === 'android' && test(...args);
export const testOnIos = (...args) => Platform.OS === 'ios' && test(...args);
