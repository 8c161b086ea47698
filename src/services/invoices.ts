import {calculateBillTotals, getInvoiceFileName, type Bill} from '@permea/domain';
import * as z from 'zod';
import type {FileClient} from '../platform/FileClient';
import {callFunction} from './callables';
import {AppError} from './errors';
import {generateDocumentId, type FirebaseClients} from './firebase';
import {userStorage} from './storage';
import {REQUEST_TIMEOUT_MS} from './timeout';

const PDF_SIGNATURE = '%PDF-';
// Viewers accept the signature anywhere in this many leading bytes.
const PDF_HEADER_BYTE_COUNT = 1024;

// `normalize` percent-encodes spaces and non-ASCII characters for the native downloader.
const httpsUrlSchema = z.url({protocol: /^https$/, normalize: true});

type Clients = {firebase: FirebaseClients; fileClient: FileClient};

type DownloadOptions = {
  bill: Bill;
  /** The reference of the bill's request, for the file name. */
  reference: string | undefined;
  /** Discards the file, which might otherwise be written after sign-out has deleted the others. */
  signal: AbortSignal;
};

/** The storage key whose value is the path of this version of the bill's invoice. */
export function getInvoiceCacheKey(bill: Bill): string {
  const {total} = calculateBillTotals(bill);
  return `invoices/${bill.id}/${bill.status}/${total}/${bill.invoiceUrl ?? ''}`;
}

/** Returns the invoice's path, unless it was never downloaded or the system has evicted the file. */
export async function findCachedInvoice(
  fileClient: FileClient,
  bill: Bill,
): Promise<string | undefined> {
  const path = userStorage.getItem(getInvoiceCacheKey(bill));
  return path !== null && (await fileClient.hasFile(path)) ? path : undefined;
}

export async function deleteCachedInvoice(fileClient: FileClient, bill: Bill): Promise<void> {
  const cacheKey = getInvoiceCacheKey(bill);
  const path = userStorage.getItem(cacheKey);
  if (path !== null) {
    userStorage.removeItem(cacheKey);
    await fileClient.deleteFile(path);
  }
}

async function downloadPdf(fileClient: FileClient, path: string, url: string): Promise<void> {
  try {
    await fileClient.downloadFile(path, url, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw new AppError('download_failed', `Download of invoiceUrl failed: ${error}`);
  }
  const header = await fileClient.readFileHeader(path, PDF_HEADER_BYTE_COUNT);
  if (!header.includes(PDF_SIGNATURE)) {
    throw new AppError('download_failed', 'The response body of invoiceUrl is not a PDF');
  }
}

/** Caches the PDF at an HTTPS `invoiceUrl`, else the one from `getInvoicePdf`, and returns its path. */
export async function downloadInvoice(
  {firebase, fileClient}: Clients,
  {bill, reference, signal}: DownloadOptions,
): Promise<string> {
  // The share sheet shows the file name, so the directory makes the path unique.
  const path = `invoices/${generateDocumentId(firebase)}/${getInvoiceFileName(bill, reference)}`;
  const url = httpsUrlSchema.safeParse(bill.invoiceUrl).data;
  try {
    if (url) {
      await downloadPdf(fileClient, path, url);
    } else {
      const {contentBase64} = await callFunction(firebase, 'getInvoicePdf', {billId: bill.id});
      await fileClient.saveFile(path, contentBase64);
    }
    if (signal.aborted) {
      throw new Error(`Invoice download for billId ${bill.id} was aborted`);
    }
  } catch (error) {
    await fileClient.deleteFile(path);
    throw error;
  }
  userStorage.setItem(getInvoiceCacheKey(bill), path);
  return path;
}
