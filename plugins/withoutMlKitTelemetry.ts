import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const DISCOVERY_SERVICE = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';
const UPLOAD_BACKEND = 'backend:com.google.android.datatransport.cct.CctBackendFactory';

/**
 * ML Kit uploads usage metrics and has no opt-out. With its upload backend removed from the merged
 * manifest, the events are dropped. Google does not document this, so docs/release.md has a traffic check.
 */
const withoutMlKitTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== DISCOVERY_SERVICE,
    );
    const discoveryService = {
      $: { 'android:name': DISCOVERY_SERVICE },
      'meta-data': [{ $: { 'android:name': UPLOAD_BACKEND, 'tools:node': 'remove' } }],
    };
    application.service = [...otherServices, discoveryService];
    return modConfig;
  });

export default withoutMlKitTelemetry;
