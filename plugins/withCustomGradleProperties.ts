import { AndroidConfig, withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import gradleProperties from './gradleProperties.json';

/** Sets the entries of gradleProperties.json, for which no library's plugin has an option. */
const withCustomGradleProperties: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(gradleProperties)) {
      modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        modConfig.modResults,
        name,
        value,
      );
    }
    return modConfig;
  });

export default withCustomGradleProperties;
