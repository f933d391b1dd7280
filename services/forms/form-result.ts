/** The parsed value of a form, or an error message for each invalid field. */
export type FormResult<Form, Value> =
  { value: Value } | { errors: Partial<Record<keyof Form, string>> };
