import {useState} from 'react';

import {useToday} from '../../context/TodayProvider';
import {
  type DateSelection,
  formatDateSelection,
} from '../../domain/dateSelection';
import {MenuRow} from '../layout/MenuRow';
import {DateSelectionSheet} from '../sheets/DateSelectionSheet';

interface DateSelectionRowProps {
  selection: DateSelection;
  onSelect: (selection: DateSelection) => void;
  disabled?: boolean;
}

/** A `ListCard` row that shows the selected dates and opens their sheet. */
export function DateSelectionRow({
  selection,
  onSelect,
  disabled,
}: DateSelectionRowProps) {
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="date-range"
        title="Dates"
        subtitle={formatDateSelection(selection, today)}
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSelectionSheet
          selection={selection}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
