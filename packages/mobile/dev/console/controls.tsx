// The console's form controls.
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { trackAction } from './consoleStore.ts';

export function Panel({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ActionButtonProps {
  label: string;
  onPress: () => Promise<unknown>;
}

export function ActionButton({ label, onPress }: ActionButtonProps) {
  return <button onClick={() => trackAction(onPress())}>{label}</button>;
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={event =>
          trackAction(Promise.resolve(onChange(event.target.checked)))
        }
      />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  labelsByValue: Record<Value, string>;
  onChange: (value: Value) => unknown;
}

export function Select<Value extends string>({
  label,
  value,
  labelsByValue,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={event =>
          trackAction(Promise.resolve(onChange(event.target.value as Value)))
        }
      >
        {Object.entries<string>(labelsByValue).map(
          ([optionValue, optionLabel]) => (
            <option key={optionValue} value={optionValue}>
              {optionLabel}
            </option>
          )
        )}
      </select>
    </label>
  );
}

interface TextActionProps {
  label: string;
  buttonLabel: string;
  onSubmit: (text: string) => Promise<unknown>;
}

export function TextAction({ label, buttonLabel, onSubmit }: TextActionProps) {
  const [text, setText] = useState('');

  function handleSubmit(event: SyntheticEvent) {
    event.preventDefault();
    trackAction(onSubmit(text).then(() => setText('')));
  }

  return (
    <form className="row" onSubmit={handleSubmit}>
      <input
        required
        aria-label={label}
        placeholder={label}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button>{buttonLabel}</button>
    </form>
  );
}
