import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../i18n/errorMessages.js';

/**
 * A form validated by a domain schema. `createSubmitHandler(save)` keeps the input when `save` fails: an error that
 * names a field in `values.field` appears beside it, and any other becomes `submitErrorMessage`.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });

  function createSubmitHandler(save) {
    return form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        const field = error.values?.field;
        form.setError(field in values ? field : 'root', { message: getErrorMessage(error) });
      }
    });
  }

  // Reading a field of `formState` subscribes to it, so getters spare the forms that do not show it a render.
  return {
    ...form,
    createSubmitHandler,
    get isSubmitting() {
      return form.formState.isSubmitting;
    },
    get submitErrorMessage() {
      return form.formState.errors.root?.message;
    },
  };
}
