import type {Bill} from '@permea/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {ActionHint} from '../../components/feedback/ActionHint';
import {Sheet} from '../../components/overlays/Sheet';
import {useAction} from '../../hooks/useAction';
import {useIsMountedRef} from '../../hooks/useIsMountedRef';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {PagedQueryResult} from '../../hooks/usePagedQuery';
import {useProfile} from '../../hooks/useProfile';
import {useTimeZone} from '../../hooks/useProvider';
import {useDependencies} from '../../platform/dependencies';
import {callFunction} from '../../services/callables';
import {shareGeneratedFile} from '../../services/files';
import {getExportYears} from './exportYears';

type Props = {billsQuery: PagedQueryResult<Bill>; isVisible: boolean; onClose: () => void};

/** Stays open under the share sheet, which iOS cannot present while a modal is closing. */
export function ExportBillsSheet({billsQuery, isVisible, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('billing.export.title')}
      message={t('billing.export.message')}
    >
      <YearButtons billsQuery={billsQuery} />
    </Sheet>
  );
}

function YearButtons({billsQuery: {data: bills = [], pagination}}: Pick<Props, 'billsQuery'>) {
  const {t} = useTranslation();
  const {firebase, fileClient} = useDependencies();
  const isOnline = useIsOnline();
  const profile = useProfile();
  const timeZone = useTimeZone();
  const [selectedYear, setSelectedYear] = useState<number>();
  const isMountedRef = useIsMountedRef();

  const exportAction = useAction(async (year: number) => {
    setSelectedYear(year);
    const file = await callFunction(firebase, 'getBillsCsv', {year});
    // Closing the sheet, or signing out, cancels the export.
    if (isMountedRef.current) {
      await shareGeneratedFile(fileClient, file, 'text/csv');
    }
  });
  const billHistory = {
    issueTimes: bills.map(bill => bill.issuedAt),
    isComplete: pagination.status === 'complete',
    accountCreatedAt: profile.createdAt,
  };

  return (
    <>
      {getExportYears(billHistory, timeZone).map(year => (
        <Button
          key={year}
          variant="secondary"
          icon="file-table-outline"
          label={t('billing.export.year', {year})}
          isBusy={exportAction.isPending && year === selectedYear}
          isDisabled={!isOnline || (exportAction.isPending && year !== selectedYear)}
          onPress={() => exportAction.run(year)}
        />
      ))}
      {!isOnline && <ActionHint message={t('billing.export.offline')} />}
    </>
  );
}
