import { getFileName } from './fileStore';

async function startBrowserDownload(uri) {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = getFileName(uri) ?? 'document';
  anchor.click();
}

export const sharing = { shareFile: startBrowserDownload, openFile: startBrowserDownload };
