import type {ReactElement} from 'react';
import {ActivityIndicator, Platform, StyleSheet, View} from 'react-native';
import Pdf from 'react-native-pdf';
import type {PdfViewProps} from '../componentProps';
import {getFileUrl} from './filePaths';

const FIT_WIDTH = 0;

export function PdfView({
  path,
  accessibilityLabel,
  backgroundColor,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <View
      // Android draws pages as bitmaps. iOS exposes their text, which `accessible` would hide.
      accessible={Platform.OS === 'android'}
      accessibilityLabel={accessibilityLabel}
      style={styles.fill}
    >
      <Pdf
        source={{uri: getFileUrl(path)}}
        trustAllCerts={false}
        fitPolicy={FIT_WIDTH}
        renderActivityIndicator={() => <ActivityIndicator />}
        onError={onError}
        style={[styles.fill, {backgroundColor}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
