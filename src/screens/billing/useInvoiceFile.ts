import type {Bill} from '@permea/domain';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useRequest} from '../../hooks/useRequests';
import {useDependencies} from '../../platform/dependencies';
import {getErrorCode} from '../../services/errors';
import {deleteCachedInvoice, downloadInvoice, findCachedInvoice} from '../../services/invoices';
import {logError} from '../../utils/logError';

type InvoiceFile =
  | {status: 'checking' | 'missing'}
  | {status: 'ready'; path: string}
  | {status: 'error'; message: string};

type InvoiceFileResult = {
  file: InvoiceFile;
  retryDownload: () => void;
  handleViewerError: (error: unknown) => void;
};

/** Finds the cached invoice, or downloads it once online. Remount when the bill's cache key changes. */
export function useInvoiceFile(bill: Bill): InvoiceFileResult {
  const {t} = useTranslation();
  const {firebase, fileClient} = useDependencies();
  const isOnline = useIsOnline();
  const requestQuery = useRequest(bill.requestId);
  const [file, setFile] = useState<InvoiceFile>({status: 'checking'});

  function showError(error: unknown): void {
    logError(`Failed to load the invoice of billId ${bill.id}`, error);
    setFile({status: 'error', message: t(`errors.${getErrorCode(error)}`)});
  }

  const checkCache = useEffectEvent(() => {
    findCachedInvoice(fileClient, bill).then(
      path => setFile(path ? {status: 'ready', path} : {status: 'missing'}),
      showError,
    );
  });
  useEffect(() => checkCache(), []);

  const startDownload = useEffectEvent((signal: AbortSignal) => {
    const reference = requestQuery.data?.reference;
    downloadInvoice({firebase, fileClient}, {bill, reference, signal}).then(
      path => setFile({status: 'ready', path}),
      error => {
        if (!signal.aborted) {
          showError(error);
        }
      },
    );
  });
  // The file name contains the request's reference.
  const isRequestSettled = requestQuery.data !== undefined || requestQuery.hasError;
  const shouldDownload = file.status === 'missing' && isOnline && isRequestSettled;
  useEffect(() => {
    const controller = new AbortController();
    if (shouldDownload) {
      startDownload(controller.signal);
    }
    return () => controller.abort();
  }, [shouldDownload]);

  return {
    file,
    retryDownload: () => setFile({status: 'missing'}),
    handleViewerError(error) {
      logError(`Failed to render the invoice of billId ${bill.id}`, error);
      setFile({status: 'error', message: t('billing.invoice.unreadable')});
      deleteCachedInvoice(fileClient, bill).catch(showError);
    },
  };
}
