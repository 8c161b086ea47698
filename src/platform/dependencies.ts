import {createContext, use, type ComponentType} from 'react';
import type {FirebaseClients} from '../services/firebase';
import type {DatePickerProps, HtmlViewProps, PdfViewProps} from './componentProps';
import type {FileClient} from './FileClient';
import type {LocalNotifier} from './LocalNotifier';
import type {LocationClient} from './LocationClient';
import type {PushClient} from './PushClient';

/** Everything that an entry point passes to `<App>`. */
export type Dependencies = {
  firebase: FirebaseClients;
  pushClient: PushClient;
  localNotifier: LocalNotifier;
  locationClient: LocationClient;
  fileClient: FileClient;
  hideSplash: () => Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
};

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error('useDependencies was called outside DependenciesContext');
  }
  return dependencies;
}
