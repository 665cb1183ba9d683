import { Button, Text } from '@mantine/core';
import { formatCount } from '@shiftlark/domain/common';
import type { Site } from '@shiftlark/domain/org';
import { MapPin, Plus } from 'lucide-react';
import { useState } from 'react';
import { DataTable, type Column } from '../../components/common/DataTable';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { SiteDrawer } from '../../components/org/SiteDrawer';
import { useSites } from '../../hooks/org/useOrg';
import { formatCoordinates } from '../../services/sites/parse-coordinates';

export function SitesPage() {
  const [drawer, setDrawer] = useState<{ site: Site | null } | null>(null);
  const columns: Column<Site>[] = [
    {
      heading: 'Site',
      renderCell: ({ name }) => (
        <Text size="sm" fw={500}>
          {name}
        </Text>
      ),
    },
    { heading: 'Coordinates', renderCell: formatCoordinates },
    { heading: 'Radius', renderCell: ({ radiusM }) => `${radiusM} m` },
    {
      heading: 'Plates',
      renderCell: ({ plateIds }) =>
        plateIds.length > 0 ? formatCount(plateIds.length, 'plate') : 'None',
    },
    {
      renderCell: (site) => (
        <Button
          variant="subtle"
          size="compact-sm"
          aria-label={`Edit ${site.name}`}
          onClick={() => setDrawer({ site })}
        >
          Edit
        </Button>
      ),
    },
  ];

  return (
    <Page
      title="Sites"
      description="Where your staff work and clock in."
      actions={
        <Button
          leftSection={<Plus size={16} />}
          onClick={() => setDrawer({ site: null })}
        >
          Add a site
        </Button>
      }
    >
      <QueryView query={useSites()}>
        {(sites) => (
          <DataTable
            rows={sites}
            columns={columns}
            empty={{
              icon: MapPin,
              title: 'No sites yet',
              description:
                'Add your first site, then invite the people who work there.',
            }}
          />
        )}
      </QueryView>
      {drawer && (
        <SiteDrawer site={drawer.site} onClose={() => setDrawer(null)} />
      )}
    </Page>
  );
}
