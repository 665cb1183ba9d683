import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IconButton, QueryFallback, Row, Text } from '@/components/common';
import {
  useFileContent,
  useShareFile,
  type FileSource,
} from '@/hooks/files/useFileContent';
import { createThemedStyles, spacing } from '@/theme';
import { clampZoom, MAX_ZOOM, MIN_ZOOM } from './zoom';

const ZOOM_STEP = 0.5;

interface ViewerFrameProps {
  source: FileSource;
  /** `null` until the content is displayed. */
  statusText: string | null;
  zoom: number;
  onZoomChange: (zoom: number) => void;
  children: (base64: string) => ReactNode;
}

export function ViewerSpinner() {
  return (
    <ActivityIndicator accessibilityLabel="Opening" style={useStyles().fill} />
  );
}

/** Downloads `source` and fills its parent with a toolbar above the content. */
export function ViewerFrame({
  source,
  statusText,
  zoom,
  onZoomChange,
  children,
}: ViewerFrameProps) {
  const styles = useStyles();
  const { canShare, shareFile } = useShareFile(source);
  const query = useFileContent(source);
  return (
    <View style={styles.fill}>
      <Row gap={0} style={styles.toolbar}>
        <Text variant="label" color="secondary" isTabular style={styles.fill}>
          {statusText}
        </Text>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => onZoomChange(clampZoom(zoom - ZOOM_STEP))}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          isDisabled={statusText === null || zoom >= MAX_ZOOM}
          onPress={() => onZoomChange(clampZoom(zoom + ZOOM_STEP))}
        />
        <IconButton
          icon={Share}
          label="Share or save"
          isDisabled={!canShare}
          onPress={shareFile}
        />
      </Row>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={<ViewerSpinner />} />
      ) : (
        children(query.data)
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    paddingLeft: spacing.screen,
    paddingRight: 10,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  fill: { flex: 1 },
}));
