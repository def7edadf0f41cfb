export { DocumentViewerScreen as default } from '../../src/features/documents/screens/DocumentViewerScreen';
