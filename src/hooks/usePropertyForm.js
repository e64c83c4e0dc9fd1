import { useFormik } from 'formik';
import { propertyFormSchema } from '../utils/forms/propertyForm';

/** The Formik form of a property's name, room and notes. `onSubmit` receives trimmed values. */
export function usePropertyForm({ name, roomLabel = '', notes = '' }, onSubmit) {
  return useFormik({
    initialValues: { name, roomLabel, notes },
    validationSchema: propertyFormSchema,
    onSubmit: async (values) => onSubmit(propertyFormSchema.cast(values)),
  });
}
