import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import {
  Card,
  DateField,
  Row,
  SelectField,
  TimeField,
} from '@/components/common';
import { useSession, useToday } from '@/hooks/common';
import type { OccurrenceValues } from '@/hooks/reports/useOccurrence';
import { spacing } from '@/theme';

interface OccurrenceCardProps<Values extends OccurrenceValues> {
  control: Control<Values>;
  /** Further fields, below the date, time and site. */
  children: ReactNode;
}

export function OccurrenceCard<Values extends OccurrenceValues>({
  control,
  children,
}: OccurrenceCardProps<Values>) {
  const { sites } = useSession();
  const today = useToday();
  const bindField = (name: keyof OccurrenceValues) => ({
    control,
    name: name as FieldPath<Values>,
  });
  return (
    <Card gap={spacing.card}>
      <Row align="flex-start">
        <DateField fill {...bindField('date')} label="Date" maxDate={today} />
        <TimeField fill {...bindField('time')} label="Time" />
      </Row>
      {sites.length !== 1 && (
        <SelectField
          {...bindField('siteId')}
          label="Site"
          icon={MapPin}
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {children}
    </Card>
  );
}
