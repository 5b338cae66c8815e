import {usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

import {EmptyState} from '../../../components/feedback/EmptyState';
import {QueryFallback} from '../../../components/feedback/QueryFallback';
import {DateSelectionRow} from '../../../components/inputs/DateSelectionRow';
import {Card} from '../../../components/layout/Card';
import {Footnote} from '../../../components/layout/Footnote';
import {ListCard} from '../../../components/layout/ListCard';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {Section} from '../../../components/layout/Section';
import {ValueRow} from '../../../components/layout/ValueRow';
import {useShowSnackbar} from '../../../context/SnackbarProvider';
import {useToday} from '../../../context/TodayProvider';
import {
  type DateSelection,
  resolveDateSelection,
} from '../../../domain/dateSelection';
import {formatCentavos} from '../../../domain/money';
import {ALL_TRANSACTIONS} from '../../../domain/search';
import {groupDigits} from '../../../domain/text';
import {
  useSpreadsheetExport,
  useSpreadsheetTotals,
} from '../../../hooks/useSpreadsheet';
import type {StackScreenProps} from '../../../navigation/routes';
import {BUSY_MESSAGE} from './busyMessage';
import {ExportRows} from './ExportRows';
import {renderExportStatus} from './exportStatus';

export function ExportSpreadsheetScreen({
  route,
}: StackScreenProps<'ExportSpreadsheet'>) {
  const searchFilter = route.params?.filter;
  const today = useToday();
  const showSnackbar = useShowSnackbar();
  const [selection, setSelection] = useState<DateSelection>({
    kind: 'THIS_MONTH',
  });
  const filter = searchFilter ?? {
    ...ALL_TRANSACTIONS,
    range: resolveDateSelection(selection, today),
  };
  const totalsQuery = useSpreadsheetTotals(filter);
  const fileExport = useSpreadsheetExport(filter);
  const isBusy = fileExport.progress !== null;

  // Otherwise the system dialog would open over another screen.
  usePreventRemove(isBusy, () => showSnackbar(BUSY_MESSAGE));

  function renderContent() {
    if (!totalsQuery.isSuccess) {
      return <QueryFallback query={totalsQuery} />;
    }
    const {transactionCount, amountCentavos, feeCentavos} = totalsQuery.data;
    if (transactionCount === 0) {
      return (
        <Card>
          <EmptyState
            icon="table-view"
            title="Nothing to export"
            message={
              searchFilter
                ? 'No transactions match. Go back and change your search.'
                : 'There are no transactions on these dates. Choose other dates above.'
            }
          />
        </Card>
      );
    }
    return (
      <>
        <Section
          title={searchFilter ? 'Your search results' : 'On these dates'}>
          <ListCard>
            <ValueRow
              label={filter.includeVoided ? 'Rows, voided included' : 'Rows'}
              value={groupDigits(transactionCount)}
            />
            <ValueRow
              label="Amount handled"
              value={formatCentavos(amountCentavos)}
            />
            <ValueRow
              label="Total fees"
              value={formatCentavos(feeCentavos)}
              valueColor="success"
            />
          </ListCard>
        </Section>
        <ExportRows fileExport={fileExport} isBusy={isBusy} />
        <Footnote>
          The CSV file opens in Excel and Google Sheets. It is not a backup and
          cannot be restored.
        </Footnote>
      </>
    );
  }

  return (
    <Screen
      header="Export spreadsheet"
      footer={renderExportStatus(fileExport, 'spreadsheet')}>
      <ScreenScrollView>
        {!searchFilter && (
          <ListCard>
            <DateSelectionRow
              selection={selection}
              onSelect={setSelection}
              disabled={isBusy}
            />
          </ListCard>
        )}
        {renderContent()}
      </ScreenScrollView>
    </Screen>
  );
}
