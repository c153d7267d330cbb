import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppleMap } from '@/phone/AppleMap';

const mockFit = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ fitToCoordinates: mockFit }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView };
});

const happen = (event, data = {}) =>
  fireEvent(screen.getByTestId('map'), event, { nativeEvent: data });
const fittedLatitudes = () => mockFit.mock.calls.map(([points]) => points[0].latitude);

beforeEach(() => {
  mockFit.mockClear();
  render(<AppleMap frame={[{ lat: 1, lon: 1 }]} />);
  happen('layout', { layout: { height: 300 } });
});

test('the map is fitted only once it is ready', () => {
  expect(fittedLatitudes()).toEqual([]);

  happen('mapReady');

  expect(fittedLatitudes()).toEqual([1]);
});

test('a late fix moves a map that the driver has not touched', () => {
  happen('mapReady');

  screen.rerender(<AppleMap frame={[{ lat: 2, lon: 2 }]} />);

  expect(fittedLatitudes()).toEqual([1, 2]);
});

test('a late fix leaves a touched map where it is', () => {
  happen('mapReady');
  happen('touchStart');

  screen.rerender(<AppleMap frame={[{ lat: 2, lon: 2 }]} />);

  expect(fittedLatitudes()).toEqual([1]);
});
