// Must come first: uuid reads crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { DevApp } from './DevApp';

registerRootComponent(DevApp);
