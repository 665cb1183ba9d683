import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '@/components/common';
import { ExportSheet, type ExportSheetProps } from './ExportSheet';

/** Owns the sheet's state, so that opening or closing it does not re-render the report. */
export function ExportButton(sheetProps: Omit<ExportSheetProps, 'onClose'>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        size="small"
        variant="text"
        icon={Share}
        label="Export"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExportSheet {...sheetProps} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
