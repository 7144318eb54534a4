/** Extends a form's zod schema with `findErrors(values)`, which returns messages by field name. */
export function addFieldRules(schema, findErrors) {
  return schema.superRefine((values, context) => {
    for (const [name, message] of Object.entries(findErrors(values))) {
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });
}
