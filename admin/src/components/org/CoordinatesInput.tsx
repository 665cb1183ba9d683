import { Button, Stack, TextInput, type TextInputProps } from '@mantine/core';
import { LocateFixed } from 'lucide-react';
import { useAction } from '../../hooks/common/useAction';
import {
  formatCoordinates,
  isNearUnitedKingdom,
  parseCoordinates,
} from '../../services/sites/parse-coordinates';
import { ErrorAlert } from '../common/ErrorAlert';

/** A computer without Wi-Fi is located by its IP address, which can be many kilometres away. */
const MAX_ACCURACY_M = 100;

interface CoordinatesInputProps extends Omit<TextInputProps, 'onChange'> {
  value: string;
  onChange: (value: string) => void;
}

function getBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: 15_000,
    }),
  );
}

function describeCoordinates(text: string): string {
  const coordinates = parseCoordinates(text);
  if (!coordinates)
    return 'Right-click the entrance in an online map, copy the two numbers and paste them here.';
  const { lat, lng } = coordinates;
  const position = `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'south' : 'north'}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'west' : 'east'}`;
  return isNearUnitedKingdom(coordinates)
    ? position
    : `${position} is outside the UK. Check the order and the minus sign.`;
}

export function CoordinatesInput({
  value,
  onChange,
  ...props
}: CoordinatesInputProps) {
  const locate = useAction(async () => {
    const { latitude, longitude, accuracy } = (await getBrowserPosition())
      .coords;
    if (accuracy > MAX_ACCURACY_M)
      return `This device only knows where it is to within ${Math.round(accuracy)} m. Paste the coordinates instead.`;
    onChange(formatCoordinates({ lat: latitude, lng: longitude }));
    return null;
  });

  return (
    <Stack gap="xs">
      <TextInput
        {...props}
        label="Coordinates"
        placeholder="53.4808, -2.2426"
        description={describeCoordinates(value)}
        value={value}
        onChange={({ target }) => {
          locate.reset();
          onChange(target.value);
        }}
      />
      <Button
        variant="default"
        mr="auto"
        leftSection={<LocateFixed size={16} />}
        loading={locate.isPending}
        onClick={() => locate.mutate()}
      >
        Use my current position
      </Button>
      <ErrorAlert
        error={
          locate.isError
            ? 'We couldn’t get your position. Allow location for this page, or paste the coordinates.'
            : locate.data
        }
      />
    </Stack>
  );
}
