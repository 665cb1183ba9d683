import type { ReactNode } from 'react';
import { spacing, useIsLargeText } from '@/theme';
import { Avatar } from './Avatar';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface PersonHeadingProps {
  name: string;
  detail?: string;
  trailing?: ReactNode;
}

export function PersonHeading({ name, detail, trailing }: PersonHeadingProps) {
  // With large text, a name needs the avatar's width to fit beside `trailing`.
  const hasAvatar = !useIsLargeText() || trailing === undefined;
  return (
    <Row gap={spacing.md}>
      {hasAvatar && <Avatar name={name} size={40} />}
      <Column gap={0} fill>
        <Text variant="heading">{name}</Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
