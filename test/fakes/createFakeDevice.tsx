import {View} from 'react-native';
import {FakeFileClient} from './FakeFileClient';
import {FakeLocalNotifier} from './FakeLocalNotifier';
import {FakePushClient} from './FakePushClient';

/** Returns every dependency except Firebase. Each fake view exposes its props under a testID. */
export function createFakeDevice() {
  return {
    pushClient: new FakePushClient(),
    localNotifier: new FakeLocalNotifier(),
    fileClient: new FakeFileClient(),
    locationClient: {
      getCurrentPosition: jest.fn().mockResolvedValue({status: 'success', lat: 39.78, lng: -89.65}),
    },
    hideSplash: jest.fn(async () => {}),
    PdfView: props => <View testID="PdfView" {...props} />,
    HtmlView: props => <View testID="HtmlView" {...props} />,
    DatePicker: props => <View testID="DatePicker" {...props} />,
  };
}
