import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import {App} from '../../src/App';
import type {Dependencies} from '../../src/platform/dependencies';
import {createEmulatorClients} from '../createEmulatorClients';
import {LOCAL_HOST} from '../settings';
import {DatePicker} from './DatePicker';
import {fileClient} from './fileClient';
import {HtmlView} from './HtmlView';
import {localNotifier} from './localNotifier';
import {locationClient} from './locationClient';
import {PdfView} from './PdfView';
import {createPushClient} from './pushClient';
import './preview.css';

const firebase = createEmulatorClients(LOCAL_HOST, browserLocalPersistence);

const dependencies: Dependencies = {
  firebase,
  pushClient: createPushClient(firebase),
  localNotifier,
  locationClient,
  fileClient,
  hideSplash: async () => document.getElementById('splash')?.remove(),
  PdfView,
  HtmlView,
  DatePicker,
};

// The benchmark measures start-up from this mark.
performance.mark('app-mount');
createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={dependencies} />,
);
