/** Selects syntax coloring. A `bytes` value is contiguous lower-case hex and is displayed as a hex view. */
export type ValueFormat = 'text' | 'json' | 'xml' | 'bytes';

export type Field = {
  label: string;
  /** Exactly what Copy and "Inspect this" receive: complete, unmasked and without decoration. */
  value: string;
  inspectable: boolean;
  /** A readable form that is shown above `value`, such as a formatted time. */
  displayText?: string;
  format?: ValueFormat;
  /** Screens mask the value until the user reveals it. */
  isSecret?: boolean;
  /** The card's main content, which Inspect shows in place. At most one field of a card has it. */
  isContent?: boolean;
};
