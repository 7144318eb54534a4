import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

/** A react-hook-form that validates with a zod schema: on blur, then on change, and on submit. */
export default function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: zodResolver(schema), mode: 'onTouched', defaultValues });
}
