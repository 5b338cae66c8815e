import {makeStyles} from '@rneui/themed';
import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/inputs/Touchable';
import {DateTimeSheet} from '../../../components/sheets/DateTimeSheet';
import {useToday} from '../../../context/TodayProvider';
import {
  formatDayAndTime,
  formatShortDay,
  formatTimeOfDay,
} from '../../../domain/dateText';
import {MIN_TOUCH_SIZE, RADIUS, SPACING} from '../../../theme/metrics';

interface DateButtonProps {
  instantMs: number | null;
  onChange: (instantMs: number | null) => void;
}

export function DateButton({instantMs, onChange}: DateButtonProps) {
  const styles = useStyles();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Outlives "Save & new", for entering several backdated transactions.
  const [lastPickedMs, setLastPickedMs] = useState(instantMs);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectInstant(pickedMs: number | null) {
    onChange(pickedMs);
    setLastPickedMs(pickedMs ?? lastPickedMs);
  }

  return (
    <>
      <Touchable
        aria-label={`Date and time, ${instantMs === null ? 'Now' : formatDayAndTime(instantMs, today)}`}
        onPress={openSheet}
        style={styles.touchTarget}>
        <View style={styles.button}>
          <Icon name="schedule" color="onPrimary" size={18} />
          {instantMs === null ? (
            <AppText variant="control" color="onPrimary" fixedSize>
              Now
            </AppText>
          ) : (
            <AppText variant="small" color="onPrimary" fixedSize>
              {`${formatShortDay(instantMs, today)}\n${formatTimeOfDay(instantMs)}`}
            </AppText>
          )}
        </View>
      </Touchable>
      {isSheetOpen && (
        <DateTimeSheet
          instantMs={instantMs}
          suggestedMs={instantMs === null ? lastPickedMs : null}
          onSelect={selectInstant}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginRight: SPACING.sm,
  },
  button: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.chip,
    backgroundColor: colors.headerInset,
  },
}));
