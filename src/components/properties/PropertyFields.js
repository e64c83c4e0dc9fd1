import { TextField } from '../common/TextField';

/** The inputs of usePropertyForm. An error shows once its field is edited or the form submitted. */
export function PropertyFields({ form }) {
  const getFieldProps = (fieldName) => ({
    value: form.values[fieldName],
    errorMessage: form.errors[fieldName],
    onChangeText: (text) => form.setFieldValue(fieldName, text),
  });
  return (
    <>
      <TextField
        label="Property name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        selectTextOnFocus
        {...getFieldProps('name')}
      />
      <TextField
        label="Room"
        isOptional
        placeholder="Such as “Bedroom”"
        returnKeyType="done"
        {...getFieldProps('roomLabel')}
      />
      <TextField
        label="Notes"
        isOptional
        placeholder="Rent, floor, which way it faces"
        multiline
        {...getFieldProps('notes')}
      />
    </>
  );
}
