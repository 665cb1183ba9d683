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
  const titleText = (
    <Text weight="medium" color={color} fill={fill && !description}>
      {title}
    </Text>
  );
  if (!description) return titleText;
  return (
    <Column gap={2} fill={fill}>
      {titleText}
      <Text variant="small" color="secondary">
        {description}
      </Text>
    </Column>
  );
}
