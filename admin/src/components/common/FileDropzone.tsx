import { Stack, Text, ThemeIcon, VisuallyHidden } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useState, type DragEvent } from 'react';

interface FileDropzoneProps {
  title: string;
  hint: string;
  accept: string;
  allowsMultiple?: boolean;
  onSelect: (files: [File, ...File[]]) => void;
}

export function FileDropzone({
  title,
  hint,
  accept,
  allowsMultiple,
  onSelect,
}: FileDropzoneProps) {
  const [isDragging, setIsDragging] = useState(false);

  function selectFiles(fileList: FileList | null): void {
    const [firstFile, ...otherFiles] = fileList ?? [];
    if (firstFile) onSelect([firstFile, ...otherFiles]);
  }

  function handleDragEvent(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') selectFiles(event.dataTransfer.files);
  }

  return (
    <Stack
      component="label"
      className="file-dropzone"
      mod={{ dragging: isDragging }}
      pos="relative"
      align="center"
      ta="center"
      gap={4}
      p="xl"
      onDragOver={handleDragEvent}
      onDragLeave={handleDragEvent}
      onDrop={handleDragEvent}
    >
      <ThemeIcon variant="light" size={44} radius="xl" mb={4}>
        <Upload size={20} />
      </ThemeIcon>
      <Text fw={600} maw="100%">
        {title}
      </Text>
      <Text size="sm" c="dimmed">
        {hint}
      </Text>
      <VisuallyHidden>
        <input
          type="file"
          accept={accept}
          multiple={allowsMultiple}
          onChange={({ target }) => {
            selectFiles(target.files);
            // Selecting the same file again must fire another change event.
            target.value = '';
          }}
        />
      </VisuallyHidden>
    </Stack>
  );
}
