import './nativeLibraryMocks';
import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {locationClient} from '../../../src/platform/native/locationClient';

function mockPosition(coords) {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess => onSuccess({coords}));
}

it('resolves to the coordinates', async () => {
  mockPosition({latitude: 18.52, longitude: 73.85});

  const result = await locationClient.getCurrentPosition();

  expect(result).toEqual({status: 'success', lat: 18.52, lng: 73.85});
});

it('sets timeout and maximumAge, and enableHighAccuracy only on iOS', async () => {
  mockPosition({latitude: 18.52, longitude: 73.85});

  await locationClient.getCurrentPosition();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options).toEqual({
    timeout: 20_000,
    maximumAge: 60_000,
    enableHighAccuracy: Platform.select({ios: true, android: false}),
  });
});

it.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('maps error code %i to %s', async (code, expectedStatus) => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3}),
  );

  expect(await locationClient.getCurrentPosition()).toEqual({status: expectedStatus});
});
