import { yupResolver } from '@hookform/resolvers/yup';
import { TagsInput } from '@mantine/core';
import { normalizePlateId } from '@shiftlark/domain/clock';
import { removeDuplicates } from '@shiftlark/domain/common';
import {
  DEFAULT_SITE_RADIUS_M,
  MAX_SITE_RADIUS_M,
  MIN_SITE_RADIUS_M,
  siteSettingsSchema,
  type Site,
} from '@shiftlark/domain/org';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { string, type InferType } from 'yup';
import { useSaveSite } from '../../hooks/org/useOrg';
import {
  formatCoordinates,
  parseCoordinates,
} from '../../services/sites/parse-coordinates';
import { FormDrawer } from '../common/FormDrawer';
import { Field, NumberField, TextField } from '../common/FormFields';
import { CoordinatesInput } from './CoordinatesInput';

const siteFormSchema = siteSettingsSchema.omit(['lat', 'lng']).shape({
  coordinates: string()
    .defined()
    .test(
      'coordinates',
      'Enter latitude, then longitude, each with at least 3 decimal places',
      (text) => Boolean(parseCoordinates(text)),
    ),
});

interface SiteDrawerProps {
  /** `null` adds a site. */
  site: Site | null;
  onClose: () => void;
}

export function SiteDrawer({ site, onClose }: SiteDrawerProps) {
  const [id] = useState(() => site?.id ?? crypto.randomUUID());
  const saveSite = useSaveSite();
  const form = useForm({
    resolver: yupResolver(siteFormSchema),
    defaultValues: {
      name: site?.name ?? '',
      coordinates: site ? formatCoordinates(site) : '',
      radiusM: site?.radiusM ?? DEFAULT_SITE_RADIUS_M,
      plateIds: site?.plateIds ?? [],
    },
  });
  const { control } = form;

  function submitSite({
    coordinates,
    ...settings
  }: InferType<typeof siteFormSchema>): void {
    const position = parseCoordinates(coordinates);
    if (position)
      saveSite.mutate({ id, ...settings, ...position }, { onSuccess: onClose });
  }

  return (
    <FormDrawer
      title={site ? `Edit ${site.name}` : 'Add a site'}
      submitLabel="Save site"
      form={form}
      action={saveSite}
      onSubmit={submitSite}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label="Site name"
        data-autofocus
      />
      <Field control={control} name="coordinates">
        {(field) => <CoordinatesInput {...field} />}
      </Field>
      <NumberField
        control={control}
        name="radiusM"
        label="Radius in metres"
        description={`From ${MIN_SITE_RADIUS_M} to ${MAX_SITE_RADIUS_M}. With location check-in on, staff must be this close to clock in.`}
      />
      <Field control={control} name="plateIds">
        {(field) => (
          <TagsInput
            {...field}
            label="Plates"
            placeholder="Type an ID and press Enter"
            splitChars={[',', ';', '\n']}
            description="Optional. For example 04:A2:3B:1C. Colons, spaces and letter case don’t matter."
            onChange={(plateIds) =>
              field.onChange(removeDuplicates(plateIds.map(normalizePlateId)))
            }
          />
        )}
      </Field>
    </FormDrawer>
  );
}
