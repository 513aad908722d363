import { useEffect, useState } from 'react';
import { App } from '../src/App';
import { createDevServices } from './createDevServices';
import { seedStorage } from './seedStorage';

const services = createDevServices();
const seeding = seedStorage();

export function DevApp() {
  const [isSeeded, setIsSeeded] = useState(false);
  useEffect(() => void seeding.then(() => setIsSeeded(true)), []);
  return isSeeded ? <App services={services} /> : null;
}
