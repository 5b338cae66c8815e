import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import {Chip} from '../../components/inputs/Chip';
import {ChipRow} from '../../components/inputs/ChipRow';
import {LabeledSwitch} from '../../components/inputs/LabeledSwitch';
import {DateSelectionSheet} from '../../components/sheets/DateSelectionSheet';
import {useSettings} from '../../context/SettingsContext';
import {useToday} from '../../context/TodayProvider';
import {formatDateSelection} from '../../domain/dateSelection';
import type {Totals} from '../../domain/totals';
import {TX_TYPE_LABELS, TX_TYPES} from '../../domain/transaction';
import {SPACING} from '../../theme/metrics';
import {MatchSummary} from './MatchSummary';
import {MultiSelectChip} from './MultiSelectChip';
import type {FilterSelections} from './useSearchFilters';

const TYPE_OPTIONS = TX_TYPES.map(value => ({
  value,
  label: TX_TYPE_LABELS[value],
}));

interface FilterBarProps {
  selections: FilterSelections;
  onChange: (changes: Partial<FilterSelections>) => void;
  totals?: Totals | null;
}

export function FilterBar({selections, onChange, totals}: FilterBarProps) {
  const today = useToday();
  const {wallets} = useSettings();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  function openDateSheet() {
    Keyboard.dismiss();
    setIsDateSheetOpen(true);
  }

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          label={formatDateSelection(selections.dates, today)}
          isSelected={selections.dates.kind !== 'ALL'}
          trailingIcon="arrow-drop-down"
          outlined
          onPress={openDateSheet}
        />
        <MultiSelectChip
          title="Wallet"
          options={wallets.map(({id, name, active}) => ({
            value: id,
            label: name,
            description: active ? undefined : 'Inactive',
          }))}
          selectedValues={selections.walletIds}
          onChange={walletIds => onChange({walletIds})}
        />
        <MultiSelectChip
          title="Type"
          options={TYPE_OPTIONS}
          selectedValues={selections.txTypes}
          onChange={txTypes => onChange({txTypes})}
        />
      </ChipRow>
      <MatchSummary totals={totals}>
        <LabeledSwitch
          label="Include voided"
          caption="Include voided"
          value={selections.includeVoided}
          onChange={includeVoided => onChange({includeVoided})}
        />
      </MatchSummary>
      {isDateSheetOpen && (
        <DateSelectionSheet
          selection={selections.dates}
          onSelect={dates => onChange({dates})}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: SPACING.md, paddingTop: SPACING.sm},
});
