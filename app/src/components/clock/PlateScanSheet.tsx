import Nfc from 'lucide-react-native/icons/nfc';
import { BottomSheet, Button, IconTile, Row, Text } from '@/components/common';

/** On iOS the system's own scan sheet covers this one. */
export function PlateScanSheet({ onCancel }: { onCancel: () => void }) {
  return (
    <BottomSheet
      title="Tap the plate"
      onClose={onCancel}
      footer={<Button label="Cancel" variant="outlined" onPress={onCancel} />}
    >
      <Row justify="center">
        <IconTile icon={Nfc} size={96} isRound />
      </Row>
      <Text color="secondary" align="center">
        Hold your phone against the plate at the entrance until it buzzes.
      </Text>
    </BottomSheet>
  );
}
