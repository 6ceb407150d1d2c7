// What the phones' and the web's date pickers both take. Days are written YYYY-MM-DD.
export interface DateInputProps {
  label: string;
  /** Empty while a date is only half typed. */
  value: string;
  min: string;
  max: string;
  invalid: boolean;
  onChange: (day: string) => void;
}
