import {useState} from 'react';
import {Keyboard, View} from 'react-native';

import {AppButton} from '../../components/inputs/AppButton';
import {ButtonRow} from '../../components/inputs/ButtonRow';
import {Chip} from '../../components/inputs/Chip';
import {OptionRow} from '../../components/inputs/OptionRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import {toggleValue} from '../../domain/lists';
import {formatCount} from '../../domain/text';

interface MultiSelectChipProps<Value> {
  /** A singular noun. It is the chip's label while nothing is selected. */
  title: string;
  options: readonly {value: Value; label: string; description?: string}[];
  selectedValues: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectChip<Value extends string>({
  title,
  options,
  selectedValues,
  onChange,
}: MultiSelectChipProps<Value>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOptions = options.filter(({value}) =>
    selectedValues.includes(value),
  );
  const chipLabel =
    selectedOptions.length > 1
      ? formatCount(selectedOptions.length, title.toLowerCase())
      : (selectedOptions[0]?.label ?? title);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function closeSheet() {
    setIsSheetOpen(false);
  }

  function clearSelection() {
    onChange([]);
    closeSheet();
  }

  return (
    <>
      <Chip
        label={chipLabel}
        isSelected={selectedOptions.length > 0}
        trailingIcon="arrow-drop-down"
        outlined
        onPress={openSheet}
      />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          onClose={closeSheet}
          footer={
            <ButtonRow>
              <AppButton
                variant="outline"
                label="Show all"
                onPress={clearSelection}
              />
              <AppButton label="Done" onPress={closeSheet} />
            </ButtonRow>
          }>
          <View>
            {options.map(({value, label, description}) => (
              <OptionRow
                key={value}
                role="checkbox"
                label={label}
                description={description}
                isSelected={selectedValues.includes(value)}
                onPress={() => onChange(toggleValue(selectedValues, value))}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}
