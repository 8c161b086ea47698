import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import type {LocationClient, LocationResult} from '../LocationClient';

const POSITION_OPTIONS: GeolocationOptions = {
  timeout: 20_000,
  maximumAge: 60_000,
  // On Android this selects GPS alone, which fails indoors and under approximate-only permission.
  enableHighAccuracy: Platform.OS === 'ios',
};

function toFailureResult(error: GeolocationError): LocationResult {
  switch (error.code) {
    case error.PERMISSION_DENIED:
      return {status: 'denied'};
    case error.TIMEOUT:
      return {status: 'timeout'};
    default:
      return {status: 'unavailable'};
  }
}

export const locationClient: LocationClient = {
  getCurrentPosition() {
    return new Promise(resolve => {
      // The library shows the permission prompt on both platforms.
      Geolocation.getCurrentPosition(
        ({coords}) => resolve({status: 'success', lat: coords.latitude, lng: coords.longitude}),
        error => resolve(toFailureResult(error)),
        POSITION_OPTIONS,
      );
    });
  },
};
