import BootSplash from 'react-native-bootsplash';
import type {FirebaseClients} from '../../services/firebase';
import type {Dependencies} from '../dependencies';
import {DatePicker} from './DatePicker';
import {fileClient} from './fileClient';
import {HtmlView} from './HtmlView';
import {createLocalNotifier} from './localNotifier';
import {locationClient} from './locationClient';
import {PdfView} from './PdfView';
import {createPushClient} from './pushClient';

/** Call once, at the top level of an entry point: it registers Notifee's background handler. */
export function createNativeDependencies(firebase: FirebaseClients): Dependencies {
  return {
    firebase,
    pushClient: createPushClient(firebase),
    localNotifier: createLocalNotifier(),
    locationClient,
    fileClient,
    hideSplash: () => BootSplash.hide({fade: true}),
    PdfView,
    HtmlView,
    DatePicker,
  };
}
