import type {LocationClient} from '../../src/platform/LocationClient';

export const locationClient: LocationClient = {
  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({coords}) => resolve({status: 'success', lat: coords.latitude, lng: coords.longitude}),
        error => resolve({status: error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout'}),
        {timeout: 10_000},
      );
    }),
};
