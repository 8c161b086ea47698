export type LocationResult =
  {status: 'success'; lat: number; lng: number} | {status: 'denied' | 'timeout' | 'unavailable'};

export interface LocationClient {
  /** Requests the permission if necessary. Never rejects. */
  getCurrentPosition(): Promise<LocationResult>;
}
