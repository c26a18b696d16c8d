import DocumentDetailScreen from "./DocumentDetailScreen";

export const DOCUMENT_ROUTES = { DocumentDetail: DocumentDetailScreen };
