import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {clearUserStorage} from '../../../src/services/storage';
import {
  createTestUser,
  generateDocumentId,
  seedBill,
  seedRequest,
  updateDocument,
} from '../../helpers/seed';
import {
  device,
  disconnectNetwork,
  failNextCall,
  pressButton,
  renderApp,
  reportNetworkConnected,
  restartApp,
  spyOnErrorLog,
  waitForSharedFile,
} from '../helpers';

const INVOICE_URL = 'https://invoices.example.com/1.pdf';
const PDF_CONTENT = '%PDF-1.7 original';
const REVISED_PDF_CONTENT = '%PDF-1.7 revised';

let user;

beforeEach(async () => {
  user = await createTestUser();
  device.fileClient.responses.set(INVOICE_URL, PDF_CONTENT);
});

async function renderInvoice(fields = {}) {
  const bill = await seedBill({userId: user.id, invoiceUrl: INVOICE_URL, ...fields});
  await renderApp(user, {name: 'Invoice', params: {billId: bill.id}});
  return bill;
}

function getViewedContent() {
  return device.fileClient.files.get(screen.getByTestId('PdfView').props.path)?.toString();
}

async function shareInvoice() {
  await pressButton('Share invoice');
  const {path, ...sharedFile} = await waitForSharedFile();
  return {...sharedFile, fileName: path.split('/').at(-1)};
}

describe('source', () => {
  it('shows the PDF at an HTTPS invoiceUrl', async () => {
    await renderInvoice();

    expect(await waitFor(getViewedContent)).toBe(PDF_CONTENT);
  });

  it.each([undefined, 'http://invoices.example.com/1.pdf'])(
    'shows the generated PDF when invoiceUrl is %s',
    async invoiceUrl => {
      await renderInvoice({invoiceUrl});

      expect(await waitFor(getViewedContent)).toMatch(/^%PDF-.*%%EOF\s*$/s);
    },
  );
});

describe('sharing', () => {
  it("names the file after the request's reference and the bill id", async () => {
    const request = await seedRequest({userId: user.id, reference: 'SR-19846'});
    await renderInvoice({id: `${generateDocumentId()}a1b2c3`, requestId: request.id});

    expect(await shareInvoice()).toEqual({
      fileName: 'Invoice-SR-19846-A1B2C3.pdf',
      mimeType: 'application/pdf',
      content: PDF_CONTENT,
    });
  });

  it('gives an ASCII name to the file at a non-Latin invoiceUrl', async () => {
    device.fileClient.responses.set(
      'https://invoices.example.com/%E5%8F%91%E7%A5%A8.pdf',
      PDF_CONTENT,
    );
    await renderInvoice({
      invoiceUrl: 'https://invoices.example.com/发票.pdf',
      invoiceNumber: '2027/14',
    });

    expect(await shareInvoice()).toMatchObject({fileName: 'Invoice-2027-14.pdf'});
  });
});

describe('cache', () => {
  async function openInvoiceFromHome() {
    await pressButton(/\$68\.20/);
    await pressButton('Open invoice');
  }

  it('opens an invoice offline after a restart, although its request is not cached', async () => {
    const request = await seedRequest({userId: user.id, status: 'cancelled'});
    const bill = await seedBill({userId: user.id, requestId: request.id});
    await renderApp(user);
    await openInvoiceFromHome();
    const {path} = (await screen.findByTestId('PdfView')).props;
    await disconnectNetwork();
    clearUserStorage(`cache/requests?id=${bill.requestId}`);
    clearUserStorage('cache/requests?closed');

    await restartApp();
    await openInvoiceFromHome();

    expect(await screen.findByTestId('PdfView')).toHaveProp('path', path);
    expect(
      screen.queryByText(new RegExp(request.reference), {includeHiddenElements: true}),
    ).not.toBeOnTheScreen();
  });

  it.each([
    ['status', {status: 'paid'}],
    ['total', {giftCardApplied: 20, total: 48.2}],
    ['invoiceUrl', {invoiceUrl: `${INVOICE_URL}?revision=2`}],
  ])('downloads the invoice again when %s changes', async (_fieldName, fields) => {
    const bill = await renderInvoice();
    await screen.findByTestId('PdfView');
    device.fileClient.responses.set(fields.invoiceUrl ?? INVOICE_URL, REVISED_PDF_CONTENT);

    await updateDocument(`bills/${bill.id}`, fields);

    await waitFor(() => expect(getViewedContent()).toBe(REVISED_PDF_CONTENT));
  });

  describe('from Bill detail', () => {
    beforeEach(async () => {
      const bill = await seedBill({userId: user.id, invoiceUrl: INVOICE_URL});
      await renderApp(user, {name: 'BillDetail', params: {billId: bill.id}});
      await screen.findByText('Subtotal');
    });

    it('downloads the invoice again after the system has evicted the file', async () => {
      await pressButton('Open invoice');
      await screen.findByTestId('PdfView');
      await pressButton('Back');
      device.fileClient.files.clear();

      await pressButton('Open invoice');

      expect(await waitFor(getViewedContent)).toBe(PDF_CONTENT);
    });

    it('discards a download that finishes after the screen has closed', async () => {
      let resolveDownload;
      const downloadFile = jest.spyOn(device.fileClient, 'downloadFile');
      downloadFile.mockReturnValue(new Promise(resolve => (resolveDownload = resolve)));
      await pressButton('Open invoice');
      await waitFor(() => expect(downloadFile).toHaveBeenCalled());
      const [path] = downloadFile.mock.lastCall;
      await pressButton('Back');

      device.fileClient.files.set(path, Buffer.from(PDF_CONTENT));
      resolveDownload();

      await waitFor(() => expect(device.fileClient.files.size).toBe(0));
    });

    it('shows the offline state for an uncached invoice', async () => {
      await disconnectNetwork();

      await pressButton('Open invoice');

      expect(await screen.findByText('Invoice not saved yet')).toBeOnTheScreen();
    });

    it('downloads the invoice when the connection returns', async () => {
      await disconnectNetwork();
      await pressButton('Open invoice');
      await screen.findByText('Invoice not saved yet');

      reportNetworkConnected();

      expect(await waitFor(getViewedContent)).toBe(PDF_CONTENT);
    });
  });
});

describe('failures', () => {
  beforeEach(() => {
    spyOnErrorLog();
  });

  it.each([
    ['an HTTP error', new Error('Download failed with HTTP status 500')],
    ['a non-PDF body', '<html>Sign in to the Wi-Fi</html>'],
  ])('shows an error and leaves no file after %s', async (_description, response) => {
    device.fileClient.responses.set(INVOICE_URL, response);

    await renderInvoice();

    expect(await screen.findByText('We could not download the file.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
    expect(device.fileClient.files.size).toBe(0);
  });

  it('deletes a file that the viewer cannot read', async () => {
    await renderInvoice();

    fireEvent(await screen.findByTestId('PdfView'), 'error', new Error('Load pdf failed'));

    expect(await screen.findByText(/^The file could not be read/)).toBeOnTheScreen();
    expect(device.fileClient.files.size).toBe(0);
  });

  it('shows the invoice when Retry succeeds', async () => {
    failNextCall('getInvoicePdf');
    await renderInvoice({invoiceUrl: undefined});

    await pressButton('Retry');

    expect(await waitFor(getViewedContent)).toMatch(/^%PDF-/);
  });
});
