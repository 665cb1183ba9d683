import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/common';
import type { FileSource } from '@/hooks/files/useFileContent';
import { createThemedStyles, spacing } from '@/theme';
import { PasswordPrompt, type PasswordRequest } from './PasswordPrompt';
import type { PdfViewerEvent } from './pdf/mount-pdf-viewer';
import { ViewerFrame, ViewerSpinner } from './ViewerFrame';
import { MIN_ZOOM } from './zoom';

// On the web, a DOM component is part of the app's bundle; the lazy import keeps pdf.js out of the launch.
const PdfView = lazy(() => import('./pdf/PdfView'));

const WEB_VIEW_PROPS = {
  useExpoDOMWebView: false,
  bounces: false,
  contentInsetAdjustmentBehavior: 'never',
  textZoom: 100,
  style: { flex: 1 },
} as const;

export interface PdfViewerProps {
  source: FileSource;
  /** Called with `true` when the end has been displayed, and with `false` if rendering fails. */
  onReadChange?: (isRead: boolean) => void;
}

export function PdfViewer({ source, onReadChange }: PdfViewerProps) {
  const styles = useStyles();
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [pageText, setPageText] = useState<string | null>(null);
  const [passwordRequest, setPasswordRequest] =
    useState<PasswordRequest | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  function handleEvent(event: PdfViewerEvent) {
    if (event.type === 'zoom') setZoom(event.zoom);
    else if (event.type === 'position') {
      setPageText(`Page ${event.pageNumber} of ${event.pageCount}`);
      if (event.isAtEnd) onReadChange?.(true);
    } else {
      setHasFailed(true);
      setPageText(null);
      setZoom(MIN_ZOOM);
      onReadChange?.(false);
    }
  }

  function requestPassword(isRetry: boolean): Promise<string> {
    return new Promise<string>((submitPassword) =>
      setPasswordRequest({ isRetry, submitPassword }),
    ).finally(() => setPasswordRequest(null));
  }

  return (
    <ViewerFrame
      source={source}
      statusText={pageText}
      zoom={zoom}
      onZoomChange={setZoom}
    >
      {(base64) =>
        hasFailed ? (
          <EmptyState
            icon={CircleAlert}
            tone="danger"
            title="Couldn’t show this file"
            message="It may be damaged. Ask whoever sent it for a new copy."
            action={{ label: 'Try again', onPress: () => setHasFailed(false) }}
          />
        ) : (
          <View style={styles.pages}>
            <Suspense>
              <PdfView
                dom={WEB_VIEW_PROPS}
                zoom={zoom}
                getBase64={() => Promise.resolve(base64)}
                requestPassword={requestPassword}
                onEvent={handleEvent}
              />
            </Suspense>
            {pageText === null && (
              <View style={styles.overlay}>
                {passwordRequest ? (
                  <PasswordPrompt request={passwordRequest} />
                ) : (
                  <ViewerSpinner />
                )}
              </View>
            )}
          </View>
        )
      }
    </ViewerFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pages: { flex: 1, backgroundColor: colors.outline },
  overlay: {
    position: 'absolute',
    inset: 0,
    paddingTop: spacing.card,
    backgroundColor: colors.background,
  },
}));
