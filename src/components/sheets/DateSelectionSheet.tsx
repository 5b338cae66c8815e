import {useState} from 'react';
import {View} from 'react-native';

import {useToday} from '../../context/TodayProvider';
import {
  DATE_PRESETS,
  type DateSelection,
  formatDateSelection,
} from '../../domain/dateSelection';
import {formatDayRange} from '../../domain/dateText';
import type {TimeRange} from '../../domain/period';
import {MonthCalendar} from '../calendar/MonthCalendar';
import {AppButton} from '../inputs/AppButton';
import {OptionRow} from '../inputs/OptionRow';
import {BottomSheet} from './BottomSheet';

interface DateSelectionSheetProps {
  selection: DateSelection;
  onSelect: (selection: DateSelection) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

const TITLES = {
  presets: 'Dates',
  firstDay: 'Tap the first day',
  lastDay: 'Tap the last day',
  complete: 'Custom dates',
};

export function DateSelectionSheet({
  selection,
  onSelect,
  onClose,
}: DateSelectionSheetProps) {
  const today = useToday();
  const [step, setStep] = useState<keyof typeof TITLES>('presets');
  const [range, setRange] = useState(
    selection.kind === 'CUSTOM' ? selection.range : null,
  );
  const [monthMs, setMonthMs] = useState((range ?? today).startMs);

  function submitSelection(nextSelection: DateSelection) {
    onSelect(nextSelection);
    onClose();
  }

  function selectDay(day: TimeRange) {
    if (step === 'lastDay' && range) {
      setRange({
        startMs: Math.min(range.startMs, day.startMs),
        endMs: Math.max(range.endMs, day.endMs),
      });
      setStep('complete');
    } else {
      setRange(day);
      setStep('lastDay');
    }
  }

  if (step === 'presets') {
    return (
      <BottomSheet title={TITLES[step]} onClose={onClose}>
        <View role="radiogroup" aria-label="Dates">
          {DATE_PRESETS.map(kind => (
            <OptionRow
              key={kind}
              role="radio"
              label={formatDateSelection({kind}, today)}
              isSelected={selection.kind === kind}
              onPress={() => submitSelection({kind})}
            />
          ))}
          <OptionRow
            role="radio"
            label="Custom"
            description={range ? formatDayRange(range, today) : undefined}
            isSelected={selection.kind === 'CUSTOM'}
            onPress={() => setStep('firstDay')}
          />
        </View>
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      title={TITLES[step]}
      onClose={onClose}
      footer={
        <AppButton
          label={range ? `Use ${formatDayRange(range, today)}` : 'Use dates'}
          disabled={!range}
          onPress={() => range && submitSelection({kind: 'CUSTOM', range})}
        />
      }>
      <MonthCalendar
        monthMs={monthMs}
        onChangeMonth={setMonthMs}
        selection={range}
        onSelectDay={selectDay}
      />
    </BottomSheet>
  );
}
