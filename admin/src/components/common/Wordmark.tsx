import { Group, Text } from '@mantine/core';

const ICON_URL = new URL('../../assets/icon.svg', import.meta.url).href;

export function Wordmark({ size }: { size: number }) {
  return (
    <Group gap={10} wrap="nowrap">
      <link rel="icon" href={ICON_URL} />
      <img src={ICON_URL} alt="" width={size} height={size} />
      <Text
        fz={size * 0.68}
        fw={700}
        lts="-0.03em"
        c="var(--mantine-color-anchor)"
      >
        Shiftlark
      </Text>
    </Group>
  );
}
