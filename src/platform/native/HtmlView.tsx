import type {ReactElement} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {WebView, type WebViewNavigation} from 'react-native-webview';
import type {HtmlViewProps} from '../componentProps';

/** The URL of a document that is loaded from a string. */
const DOCUMENT_URL = 'about:blank';

export function HtmlView({html, accessibilityLabel, onLinkPress}: HtmlViewProps): ReactElement {
  function handleLoadRequest({url, navigationType}: WebViewNavigation): boolean {
    if (url.startsWith(DOCUMENT_URL)) {
      return true;
    }
    // Android does not report navigationType.
    if (Platform.OS === 'android' || navigationType === 'click') {
      onLinkPress(url);
    }
    return false;
  }

  return (
    <WebView
      source={{html}}
      accessibilityLabel={accessibilityLabel}
      // A URL outside originWhitelist bypasses the handler and goes to Linking.openURL.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleLoadRequest}
      javaScriptEnabled={false}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      thirdPartyCookiesEnabled={false}
      // The document applies the system font scale, which Android would apply a second time.
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The default white background flashes in the dark theme until the document is painted.
  webView: {backgroundColor: 'transparent'},
});
