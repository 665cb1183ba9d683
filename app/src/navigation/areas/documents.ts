import type { PERSONAL_KINDS } from '@shiftlark/domain/documents';
import FileText from 'lucide-react-native/icons/file-text';
import { KIND_APPEARANCES } from '@/components/documents/document-appearance';
import { AddDocumentScreen } from '@/screens/documents/AddDocumentScreen';
import { DocumentScreen } from '@/screens/documents/DocumentScreen';
import { DocumentsScreen } from '@/screens/documents/DocumentsScreen';
import type { AreaDefinition } from '../area-definition';

declare global {
  interface AppScreenParams {
    AddDocument:
      { kind?: (typeof PERSONAL_KINDS)[number]; title?: string } | undefined;
  }
}

export const documentsArea: AreaDefinition = {
  screens: {
    Documents: {
      component: DocumentsScreen,
      path: 'documents',
      allowsLeaver: true,
      menu: {
        group: 'work',
        title: 'Documents',
        description: 'Payslips and contracts',
        icon: FileText,
        tone: 'violet',
        getBadgeCount: (home) => home.documents.unsigned.length,
      },
      quickAction: {
        ...KIND_APPEARANCES.payslip,
        title: 'Payslips',
        params: { tab: 'payslips' },
      },
    },
    Document: {
      component: DocumentScreen,
      path: 'documents/:documentId',
      allowsLeaver: true,
    },
    AddDocument: { component: AddDocumentScreen },
  },
  cleanUpSession: ({ adapters }) => adapters.fileSharer.deleteCachedFiles(),
};
