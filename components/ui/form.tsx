import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { FormResult } from '../../services/forms/form-result';
import { ChoiceGroup } from './choice-group';
import { Column } from './layout';
import { AlertText } from './notice';
import { Text } from './text';
import { FONTS, RADIUS, SPACING, useColors } from './theme';

/** Adapts a parser from `services/forms` to a react-hook-form resolver. */
export function createResolver<Form extends FieldValues, Value>(
  parseForm: (form: Form) => FormResult<Form, Value>,
): Resolver<Form, unknown, Value> {
  return (form) => {
    const result = parseForm(form);
    if ('value' in result) return { values: result.value, errors: {} };
    const errors = Object.entries(result.errors).map(([name, message]) => [
      name,
      { type: 'validate', message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Form> };
  };
}

interface TextFieldProps<Form extends FieldValues, Value> extends TextInputProps {
  control: Control<Form, unknown, Value>;
  name: FieldPathByValue<Form, string>;
  label: string;
  hint?: string;
  /** Fields to validate again when this one changes. */
  dependents?: FieldPath<Form>[];
}

export function TextField<Form extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  dependents,
  ...inputProps
}: TextFieldProps<Form, Value>): ReactNode {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependents } });
  const { ref, value, onChange, onBlur } = field;
  const error = fieldState.error?.message;
  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      <TextInput
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCorrect={false}
        returnKeyType="done"
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          { color: colors.text, borderColor: error ? colors.urgent : colors.outline },
        ]}
        {...inputProps}
      />
      <AlertText text={error} />
      {hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface ChoiceFieldProps<Form extends FieldValues, Value, Option extends string> extends Omit<
  ComponentProps<typeof ChoiceGroup<Option>>,
  'value' | 'onChange' | 'error'
> {
  control: Control<Form, unknown, Value>;
  name: FieldPath<Form>;
  /** Fields to validate again when this one changes. */
  dependents?: FieldPath<Form>[];
}

export function ChoiceField<Form extends FieldValues, Value, Option extends string>({
  control,
  name,
  dependents,
  ...groupProps
}: ChoiceFieldProps<Form, Value, Option>): ReactNode {
  const { field, fieldState } = useController({ control, name, rules: { deps: dependents } });
  return (
    <ChoiceGroup<Option>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...groupProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: FONTS.regular,
    fontSize: 17,
  },
});
