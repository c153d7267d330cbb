import { at, HOME_ZONE } from './clock';
import { setDisplay } from './display';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Jest lays nothing out, so the list is told that it has a phone's height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));

// The preset's Modal never reports that it has gone, as the one on iOS does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect } = jest.requireActual('react');
  function Modal({ visible, onDismiss, children }) {
    useEffect(() => {
      if (!visible) onDismiss();
    });
    return visible ? children : null;
  }
  return { default: Modal };
});

beforeEach(() => {
  globalThis.setTimeZone(HOME_ZONE);
  setDisplay();
  jest.useFakeTimers({ now: at('07:00') });
});

afterEach(() => {
  globalThis.setTimeZone(HOME_ZONE);
  jest.clearAllTimers();
});
