import { Avatar, Column, Row, Text } from '@/components/common';
import { spacing } from '@/theme';

export function PersonHeading({
  name,
  detail,
}: {
  name: string;
  detail: string;
}) {
  return (
    <Row gap={spacing.md}>
      <Avatar name={name} size={40} />
      <Column gap={0} fill>
        <Text variant="heading">{name}</Text>
        <Text variant="small" color="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
