import { Dimensions } from 'react-native';

export function setDisplay(changes = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...changes } });
}
