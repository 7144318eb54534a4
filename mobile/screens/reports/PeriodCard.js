import { listReportPeriods } from '@wakala/domain/reportPeriods';
import { useState } from 'react';
import DateRangeFields from '../../components/booking/DateRangeFields';
import Card from '../../components/Card';
import CardTitle from '../../components/CardTitle';
import ChipGroup from '../../components/ChipGroup';
import useCurrentUser from '../../hooks/useCurrentUser';

export default function PeriodCard({ form, values }) {
  const presets = listReportPeriods(values.dateField, useCurrentUser().businessDate);
  // Two presets can have the same dates, as "This month" and "Last 30 days" do on 30 April.
  const [pressedLabel, setPressedLabel] = useState(null);
  const matchingLabels = presets
    .filter(
      ({ startDate, endDate }) => startDate === values.startDate && endDate === values.endDate,
    )
    .map((preset) => preset.label);

  function applyPreset(label) {
    const { startDate, endDate } = presets.find((preset) => preset.label === label);
    setPressedLabel(label);
    form.reset({ ...values, startDate, endDate });
  }

  return (
    <Card>
      <CardTitle icon="calendar-range-outline" title="Period" />
      <DateRangeFields form={form} />
      <ChipGroup
        label="Period"
        options={presets.map(({ label }) => ({ value: label, label }))}
        value={matchingLabels.includes(pressedLabel) ? pressedLabel : matchingLabels[0]}
        onChange={applyPreset}
      />
    </Card>
  );
}
