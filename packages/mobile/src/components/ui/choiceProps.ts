/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value extends string> {
  /** The name of the group, read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}
