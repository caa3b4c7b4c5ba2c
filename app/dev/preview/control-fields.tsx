/** Form fields for the preview's controls. They poll `getValue`, because the stand-ins are mutable objects. */
import { useSyncExternalStore, type ReactElement } from "react";

const POLL_INTERVAL_MS = 100;

interface FieldProps<Value> {
  label: string;
  getValue(): Value;
  onChange(value: Value): void;
}

/** `getValue` must return a primitive. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToTimer, getValue);
}

export function CheckboxField({ label, getValue, onChange }: FieldProps<boolean>): ReactElement {
  const isChecked = usePolledValue(getValue);
  return (
    <label>
      {label}
      <input type="checkbox" checked={isChecked} onChange={({ target }) => onChange(target.checked)} />
    </label>
  );
}

export function SelectField<Value extends string | number>({
  label,
  options,
  getValue,
  onChange,
}: FieldProps<Value> & { options: [value: Value, label: string][] }): ReactElement {
  const selectedValue = usePolledValue(getValue);
  return (
    <label>
      {label}
      <select value={selectedValue} onChange={({ target }) => onChange(options[target.selectedIndex][0])}>
        {options.map(([value, optionLabel]) => (
          <option key={value} value={value}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function subscribeToTimer(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}
