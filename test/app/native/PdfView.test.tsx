import './nativeLibraryMocks';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {PdfView} from '../../../src/platform/native/PdfView';

const onError = jest.fn();

function renderPdf(path) {
  render(
    <PdfView path={path} accessibilityLabel="Invoice" backgroundColor="white" onError={onError} />,
  );
  return screen.getByLabelText('Invoice').findByType('Pdf');
}

it('loads an encoded file URL with trustAllCerts off', () => {
  expect(renderPdf('invoices/100% paid.pdf').props).toMatchObject({
    source: {uri: 'file:///cache/user-files/invoices/100%25%20paid.pdf'},
    trustAllCerts: false,
  });
});

it('reports a file that cannot be rendered', () => {
  const error = new Error('File not in PDF format or corrupted');

  fireEvent(renderPdf('invoice.pdf'), 'error', error);

  expect(onError.mock.calls).toEqual([[error]]);
});
