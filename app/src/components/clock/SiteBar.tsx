import type { Site } from '@shiftlark/domain/org';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, useState } from 'react';
import {
  IconTile,
  ListGroup,
  ListRow,
  SelectSheet,
  Text,
} from '@/components/common';
import { useSession } from '@/hooks/common';

interface SiteBarProps {
  site: Site;
  acceptsLocation: boolean;
  acceptsPlate: boolean;
  isLocating: boolean;
  /** Omitted while the user is clocked in. */
  onSelectSite?: (siteId: string) => void;
}

function getEvidenceText({
  acceptsLocation,
  acceptsPlate,
  isLocating,
}: SiteBarProps): string | undefined {
  if (isLocating) return 'Checking your location…';
  if (acceptsLocation)
    return acceptsPlate
      ? 'Location check or plate'
      : 'Location checked when you clock';
  return acceptsPlate ? 'Tap the plate at the entrance' : undefined;
}

export const SiteBar = memo(function SiteBar(props: SiteBarProps) {
  const { site, onSelectSite } = props;
  const { sites } = useSession();
  const [isSelecting, setIsSelecting] = useState(false);
  const canSelect = onSelectSite !== undefined && sites.length > 1;
  return (
    <>
      <ListGroup>
        <ListRow
          title={site.name}
          description={getEvidenceText(props)}
          leading={<IconTile icon={MapPin} size={36} />}
          hasChevron={false}
          trailing={
            canSelect && (
              <Text variant="label" weight="semibold" color="primary">
                Change
              </Text>
            )
          }
          accessibilityLabel={`Change site, now ${site.name}`}
          onPress={canSelect ? () => setIsSelecting(true) : undefined}
        />
      </ListGroup>
      {isSelecting && canSelect && (
        <SelectSheet
          title="Where are you working?"
          options={sites.map(({ id, name }) => ({ value: id, label: name }))}
          value={site.id}
          onSelect={onSelectSite}
          onClose={() => setIsSelecting(false)}
        />
      )}
    </>
  );
});
