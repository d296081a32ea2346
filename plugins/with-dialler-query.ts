/** Declares the dialler, which both platforms otherwise hide from `Linking.canOpenURL`. */
import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const DIALLER_INTENT = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'tel' } }],
};

const withDiallerQuery: ConfigPlugin = (config) => {
  config = withInfoPlist(config, (modConfig) => {
    modConfig.modResults.LSApplicationQueriesSchemes = ['tel'];
    return modConfig;
  });
  return withAndroidManifest(config, (modConfig) => {
    // Replaces the template's query for browsers, which the app never opens.
    modConfig.modResults.manifest.queries = [{ intent: [DIALLER_INTENT] }];
    return modConfig;
  });
};

export default withDiallerQuery;
