import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useGetAgencyQuery, useListAgenciesInfiniteQuery } from '../../services/api/agenciesApi';
import AgencySearchSheet from './AgencySearchSheet';
import PressableField from './PressableField';
import SelectField from './SelectField';

function createOption({ id, name, status }) {
  return { value: id, label: status === 'suspended' ? `${name} (suspended)` : name };
}

/**
 * Lets staff choose an agency: in the system picker when one page holds them all, and otherwise in
 * a searchable sheet. `emptyLabel`, such as "All agencies", offers the value "".
 */
export default function AgencyField({ form, name = 'agencyId', emptyLabel, hint }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstPage = useListAgenciesInfiniteQuery({}).data?.pages[0];
  const isShortList = firstPage?.nextCursor === null;
  const { currentData: agency } = useGetAgencyQuery(field.value, {
    skip: isShortList || !field.value,
  });
  const fieldProps = {
    label: 'Agency',
    icon: 'briefcase-outline',
    placeholder: 'Choose an agency',
    hint,
  };

  function selectAgency(agencyId) {
    setIsSheetOpen(false);
    field.onChange(agencyId);
  }

  if (isShortList) {
    const emptyOptions = emptyLabel ? [{ value: '', label: emptyLabel }] : [];
    return (
      <SelectField
        form={form}
        name={name}
        options={[...emptyOptions, ...firstPage.items.map(createOption)]}
        {...fieldProps}
      />
    );
  }
  return (
    <>
      <PressableField
        valueText={field.value ? agency?.name : emptyLabel}
        error={fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <AgencySearchSheet
          value={field.value}
          emptyLabel={emptyLabel}
          onSelect={selectAgency}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
