import { bookingFilterSchema } from '@wakala/domain/schemas/bookings';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import useSchemaForm from '../../hooks/useSchemaForm';
import { omitEmptyValues } from '../../services/api/requests';

const formSchema = z.preprocess((values) => omitEmptyValues(values), bookingFilterSchema);

/** A form over the filters of GET /bookings, in which "" is an unset field. */
export default function useBookingFilterForm(defaultValues) {
  const form = useSchemaForm(formSchema, defaultValues);
  const values = useWatch({ control: form.control });

  // The error of an invalid range belongs to endDate, whichever date changed.
  const { trigger } = form;
  useEffect(() => {
    trigger('endDate');
  }, [trigger, values.startDate, values.endDate]);

  return { form, values, isValid: formSchema.safeParse(values).success };
}
