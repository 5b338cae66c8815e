import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

import {MIN_TOUCH_SIZE} from '../../theme/metrics';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly {value: Value; label: string; accessibleName?: string}[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
  outlined?: boolean;
  stretch?: boolean;
  wraps?: boolean;
}

/** A single-choice group of chips that keeps the selected one in view. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  outlined,
  stretch,
  wraps,
}: ChoiceChipsProps<Value>) {
  const [scrollOffsets, setScrollOffsets] = useState<
    Partial<Record<Value, number>>
  >({});

  function storeScrollOffset(value: Value, event: LayoutChangeEvent) {
    // Part of the previous chip stays visible.
    const offset = Math.max(0, event.nativeEvent.layout.x - MIN_TOUCH_SIZE);
    setScrollOffsets(current => ({...current, [value]: offset}));
  }

  return (
    <ChipRow
      radioGroupLabel={label}
      wraps={wraps}
      scrollOffset={selectedValue === null ? 0 : scrollOffsets[selectedValue]}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          accessibleName={option.accessibleName}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          onLayout={event => storeScrollOffset(option.value, event)}
          outlined={outlined}
          stretch={stretch}
        />
      ))}
    </ChipRow>
  );
}
