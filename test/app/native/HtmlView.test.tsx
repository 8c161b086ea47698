import './nativeLibraryMocks';
import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {HtmlView} from '../../../src/platform/native/HtmlView';

const onLinkPress = jest.fn();
let webViewProps;

beforeEach(() => {
  render(<HtmlView html="<p>Guide</p>" accessibilityLabel="Article" onLinkPress={onLinkPress} />);
  webViewProps = screen.getByLabelText('Article').props;
});

it('renders the HTML with scripts, windows, link previews and third-party cookies off', () => {
  expect(webViewProps).toMatchObject({
    source: {html: '<p>Guide</p>'},
    originWhitelist: ['*'],
    javaScriptEnabled: false,
    setSupportMultipleWindows: false,
    allowsLinkPreview: false,
    thirdPartyCookiesEnabled: false,
  });
});

it('does not scale the text of the document', () => {
  expect(webViewProps.textZoom).toBe(100);
});

it.each(['about:blank', 'about:blank#checks'])('loads the document at %s', url => {
  expect(webViewProps.onShouldStartLoadWithRequest({url, navigationType: 'other'})).toBe(true);
  expect(onLinkPress).not.toHaveBeenCalled();
});

it.each(['https://example.com/', 'tel:+15550100'])('reports a press on %s, not loading it', url => {
  const navigationType = Platform.select({ios: 'click', android: 'other'});

  expect(webViewProps.onShouldStartLoadWithRequest({url, navigationType})).toBe(false);
  expect(onLinkPress.mock.calls).toEqual([[url]]);
});

if (Platform.OS === 'ios') {
  it('neither loads nor reports a redirect', () => {
    const request = {url: 'https://example.com/', navigationType: 'other'};

    expect(webViewProps.onShouldStartLoadWithRequest(request)).toBe(false);
    expect(onLinkPress).not.toHaveBeenCalled();
  });
}
