import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { SampleValuesBanner } from './scan/SampleValuesBanner';
import { seedStorage } from './seedStorage';

const services = createDevServices();
const seeding = seedStorage();

export function DevApp() {
  const [isSeeded, setIsSeeded] = useState(false);
  useEffect(() => void seeding.then(() => setIsSeeded(true)), []);
  if (!isSeeded) return null;
  return (
    <View style={{ flex: 1 }}>
      <SampleValuesBanner />
      <App services={services} />
    </View>
  );
}
