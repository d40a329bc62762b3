// The browser's own print dialog is the preview.
export const PdfView = () => null;
