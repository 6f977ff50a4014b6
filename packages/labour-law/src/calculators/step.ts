/** One line of a calculator's working, in the reader's language. */
export interface Step {
  label: string;
  formula: string;
  result: string;
}
