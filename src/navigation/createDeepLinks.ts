import type {LinkingOptions} from '@react-navigation/native';
import {Linking} from 'react-native';
import type {MainParamList} from './routes';

export type DeepLinks = LinkingOptions<MainParamList>;

/** Create once per launch, so that the launch URL opens for the first account only. */
export function createDeepLinks(): DeepLinks {
  let isInitialUrlConsumed = false;
  return {
    prefixes: ['permea://'],
    config: {
      initialRouteName: 'Tabs',
      screens: {RequestDetail: 'requests/:requestId([A-Za-z0-9_-]+)'},
    },
    getInitialURL() {
      const initialUrl = isInitialUrlConsumed ? null : Linking.getInitialURL();
      isInitialUrlConsumed = true;
      return initialUrl;
    },
  };
}
