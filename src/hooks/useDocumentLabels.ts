/** Only a browser has a document to label. */
export function useDocumentLabels(): void {}
