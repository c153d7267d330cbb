import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { startApp } from '@/setup/startApp';

import { DrawnMap } from './preview/DrawnMap';
import { DrawnWheel } from './preview/DrawnWheel';
import { Preview } from './preview/Preview';
import { openStoredPhone } from './preview/storedPhone';

const phone = openStoredPhone();

// Session storage makes a new tab a fresh install, and a reload a relaunch.
const App = startApp({
  ...phone.services,
  storage: {
    getItem: async (key) => sessionStorage.getItem(key),
    setItem: async (key, value) => sessionStorage.setItem(key, value),
  },
  MapView: DrawnMap,
  TimeWheel: DrawnWheel,
});

registerRootComponent(() => (
  <Preview phone={phone}>
    <App />
  </Preview>
));
