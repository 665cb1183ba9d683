import { useState } from 'react';
import { ListGroup, ListRow, type ListRowProps } from './List';
import { Section } from './Section';

const COLLAPSED_ROW_COUNT = 3;

interface ExpandableSectionProps {
  title: string;
  rows: ListRowProps[];
}

/** Shows the first rows until it is expanded, and nothing if there are none. */
export function ExpandableSection({ title, rows }: ExpandableSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rows.length === 0) return null;
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${rows.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={title}
      action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    >
      <ListGroup>
        {rows
          .slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT)
          .map((row, index) => (
            <ListRow key={index} {...row} />
          ))}
      </ListGroup>
    </Section>
  );
}
