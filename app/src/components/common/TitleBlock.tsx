import { Column } from './Layout';
import { Text, type ContentColor } from './Text';

interface TitleBlockProps {
  title: string;
  description?: string;
  color?: ContentColor;
  fill?: boolean;
}

export function TitleBlock({
  title,
  description,
  color,
  fill,
}: TitleBlockProps) {
  return (
    <Column gap={2} fill={fill}>
      <Text weight="medium" color={color}>
        {title}
      </Text>
      {description ? (
        <Text variant="small" color="secondary">
          {description}
        </Text>
      ) : null}
    </Column>
  );
}
