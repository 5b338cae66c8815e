import {useTheme} from '@rneui/themed';
import dayjs from 'dayjs';
import {useState} from 'react';
import {View} from 'react-native';

import {useAdapters} from '../../context/AdaptersContext';
import {useToday} from '../../context/TodayProvider';
import {formatDayAndTime, formatTimeOfDay} from '../../domain/dateText';
import {getPeriodRange, validatePickedDate} from '../../domain/period';
import {MonthCalendar} from '../calendar/MonthCalendar';
import {InlineError} from '../feedback/InlineError';
import {AppButton} from '../inputs/AppButton';
import {ButtonRow} from '../inputs/ButtonRow';
import {Chip} from '../inputs/Chip';
import {ChipRow} from '../inputs/ChipRow';
import {BottomSheet} from './BottomSheet';

interface DateTimeSheetProps {
  /** Null is "Now": the time is taken when the form is saved. */
  instantMs: number | null;
  /** An earlier pick that is offered in one tap. */
  suggestedMs?: number | null;
  onSelect: (instantMs: number | null) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function DateTimeSheet({
  instantMs,
  suggestedMs = null,
  onSelect,
  onClose,
}: DateTimeSheetProps) {
  const {TimePicker} = useAdapters();
  const {theme} = useTheme();
  const today = useToday();
  const [initialMs] = useState(() => instantMs ?? Date.now());
  const [pickedMs, setPickedMs] = useState(initialMs);
  const [hasPicked, setHasPicked] = useState(false);
  const [monthMs, setMonthMs] = useState(initialMs);
  const [isPickingTime, setIsPickingTime] = useState(false);
  const [error, setError] = useState<string>();
  const time = {hour: dayjs(pickedMs).hour(), minute: dayjs(pickedMs).minute()};

  function pickInstant(dayMs: number, {hour, minute}: typeof time) {
    const picked = dayjs(dayMs).hour(hour).minute(minute).startOf('minute');
    // Picking the initial minute again keeps its seconds.
    setPickedMs(
      picked.isSame(initialMs, 'minute') ? initialMs : picked.valueOf(),
    );
    setHasPicked(true);
    setError(undefined);
  }

  function submitInstant(nextInstantMs: number | null) {
    onSelect(nextInstantMs);
    onClose();
  }

  function submitPickedInstant() {
    if (!hasPicked || pickedMs === instantMs) {
      onClose();
      return;
    }
    const dateError = validatePickedDate(pickedMs, Date.now());
    setError(dateError);
    if (!dateError) {
      submitInstant(pickedMs);
    }
  }

  return (
    <BottomSheet
      title="Date and time"
      onClose={onClose}
      footer={
        <>
          {isPickingTime && (
            <TimePicker
              value={time}
              colorScheme={theme.mode}
              onChange={nextTime => pickInstant(pickedMs, nextTime)}
              onClose={() => setIsPickingTime(false)}
            />
          )}
          <InlineError message={error} />
          <ButtonRow>
            <AppButton
              variant="outline"
              icon="schedule"
              label={formatTimeOfDay(pickedMs)}
              onPress={() => setIsPickingTime(!isPickingTime)}
            />
            <AppButton label="Done" onPress={submitPickedInstant} />
          </ButtonRow>
        </>
      }>
      <View>
        <ChipRow wraps>
          <Chip label="Use current time" onPress={() => submitInstant(null)} />
          {suggestedMs !== null && (
            <Chip
              label={formatDayAndTime(suggestedMs, today)}
              onPress={() => submitInstant(suggestedMs)}
            />
          )}
        </ChipRow>
        <MonthCalendar
          monthMs={monthMs}
          onChangeMonth={setMonthMs}
          selection={getPeriodRange('day', pickedMs)}
          onSelectDay={day => pickInstant(day.startMs, time)}
        />
      </View>
    </BottomSheet>
  );
}
