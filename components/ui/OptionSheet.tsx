import type { ReactElement } from 'react';

import { type ChoiceProps, OptionGroup } from './OptionGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
}

/** Applies a choice at once and closes. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  ...choiceProps
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={choiceProps.label} onClose={onClose}>
      <OptionGroup {...choiceProps} onChange={selectValue} />
    </Sheet>
  );
}
