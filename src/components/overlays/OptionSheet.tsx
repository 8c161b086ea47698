import {RadioGroup} from '../controls/RadioGroup';
import type {Option} from '../controls/SegmentedControl';
import {Sheet, type SheetProps} from './Sheet';

type Props<Value> = Omit<SheetProps, 'children'> & {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

/** Closes when an option is selected. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  return (
    <Sheet {...sheetProps}>
      <RadioGroup
        accessibilityLabel={sheetProps.title}
        options={options}
        selectedValue={selectedValue}
        onSelect={value => {
          onSelect(value);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}
