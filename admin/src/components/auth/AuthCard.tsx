import { Card, Center, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { Wordmark } from '../common/Wordmark';

interface AuthCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

export function AuthCard({ title, description, children }: AuthCardProps) {
  useDocumentTitle(`${title} · Shiftlark`);
  return (
    <Center component="main" mih="100dvh" p="lg">
      <Stack w="100%" maw={420} gap="xl">
        <Center>
          <Wordmark size={44} />
        </Center>
        <Card padding={24}>
          <Title fz={22}>{title}</Title>
          <Text c="dimmed" size="sm" mt={4} mb="lg">
            {description}
          </Text>
          <Stack>{children}</Stack>
        </Card>
      </Stack>
    </Center>
  );
}
