import {ListCard} from '../../../components/layout/ListCard';
import {MenuRow} from '../../../components/layout/MenuRow';
import type {FileExport} from '../../../hooks/useFileExport';

const DESTINATION_ROWS = [
  {
    destination: 'save',
    icon: 'save-alt',
    title: 'Save to phone',
    subtitle: 'Downloads or another folder',
  },
  {
    destination: 'share',
    icon: 'share',
    title: 'Send',
    subtitle: 'By email, chat or cloud drive',
  },
] as const;

interface ExportRowsProps {
  fileExport: FileExport;
  /** Disables every row except that of a running export. */
  isBusy: boolean;
}

export function ExportRows({fileExport, isBusy}: ExportRowsProps) {
  return (
    <ListCard>
      {DESTINATION_ROWS.map(({destination, ...rowProps}) => {
        const isExporting = fileExport.progress?.destination === destination;
        return (
          <MenuRow
            key={destination}
            {...rowProps}
            isBusy={isExporting}
            disabled={isBusy && !isExporting}
            onPress={() => fileExport.startExport(destination)}
          />
        );
      })}
    </ListCard>
  );
}
