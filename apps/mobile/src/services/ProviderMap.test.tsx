import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDeviceServices } from './device-services';
import { ProviderMap } from './ProviderMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

function renderMap() {
  const nativeMap = { fitToCoordinates: jest.fn() };
  const onStationPress = jest.fn();
  render(
    <ProviderMap
      rider={{ position: { lat: 30, lng: 31 }, title: 'You', colour: '#000' }}
      stations={[
        { id: 'sadat', position: { lat: 30.1, lng: 31.1 }, title: 'Sadat', colour: '#00F' },
      ]}
      colourScheme="light"
      insets={{ top: 0, bottom: 300 }}
      onStationPress={onStationPress}
    />,
    { createNodeMock: () => nativeMap },
  );
  return { nativeMap, onStationPress };
}

it('fits the rider and the stations once the map is ready', () => {
  const { nativeMap } = renderMap();
  jest.useFakeTimers();
  fireEvent(screen.root, 'mapReady');
  jest.runAllTimers();
  expect(nativeMap.fitToCoordinates.mock.calls).toEqual([
    [
      [
        { latitude: 30, longitude: 31 },
        { latitude: 30.1, longitude: 31.1 },
      ],
      expect.anything(),
    ],
  ]);
});

it("opens a station from its marker's callout", () => {
  const { onStationPress } = renderMap();
  fireEvent(screen.root.findByProps({ title: 'Sadat' }), 'calloutPress');
  expect(onStationPress).toHaveBeenCalledWith('sadat');
});

it.each([
  [true, true],
  [false, Platform.OS === 'ios'],
])('with hasGoogleMapsKey %s, provides a map: %s', (hasGoogleMapsKey, isProvided) => {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  expect(createDeviceServices('https://api.test').ProviderMap !== undefined).toBe(isProvided);
});
