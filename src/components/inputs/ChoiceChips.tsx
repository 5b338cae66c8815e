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

/** A single-choice group of chips. */
export function ChoiceChips<Value extends string | number>({
  label,
  options,
  selectedValue,
  onSelect,
  outlined,
  stretch,
  wraps,
}: ChoiceChipsProps<Value>) {
  return (
    <ChipRow radioGroupLabel={label} wraps={wraps}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          accessibleName={option.accessibleName}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
          outlined={outlined}
          stretch={stretch}
        />
      ))}
    </ChipRow>
  );
}
