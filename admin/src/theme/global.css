body {
  background: var(--page-background);
  overflow-wrap: break-word;
}

h1 {
  letter-spacing: -0.02em;
}

.file-dropzone {
  border: 2px dashed var(--mantine-color-default-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--mantine-color-body);
  cursor: pointer;
}

.file-dropzone:is(:hover, :focus-within, [data-dragging]) {
  border-color: var(--mantine-primary-color-filled);
}

.sticky-actions {
  position: sticky;
  bottom: 0;
  z-index: 3;
  border-top: 1px solid var(--mantine-color-default-border);
}
