import {ENDPOINTS, api} from '../api';

// The latest file stays, with its frame, since a browser does not say when it
// has finished saving or printing.
let latest = null;

export async function removeDownloads() {
  if (latest) {
    latest.frame?.remove();
    URL.revokeObjectURL(latest.url);
    latest = null;
  }
}

export async function fetchExport({id, fileName}) {
  const blob = await api.get(ENDPOINTS.exportFile(id), undefined, {
    responseType: 'blob',
  });
  await removeDownloads();
  latest = {url: URL.createObjectURL(blob), fileName};
  return latest;
}

export async function shareFile({url, fileName}) {
  const link = document.createElement('a');
  Object.assign(link, {href: url, download: fileName}).click();
}

export const previewsBeforePrinting = () => false;

// A browser without a PDF viewer can only save the file.
export async function printFile(file) {
  if (!navigator.pdfViewerEnabled) {
    await shareFile(file);
    return;
  }
  file.frame = Object.assign(document.createElement('iframe'), {
    src: file.url,
    hidden: true,
    onload: () => file.frame.contentWindow.print(),
  });
  document.body.append(file.frame);
}
