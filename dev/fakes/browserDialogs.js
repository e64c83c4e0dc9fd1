/** Opens a report in a new tab, where the browser can print it, and downloads any other file. */
function showSharedFile({ fileName, mimeType, text, uri }) {
  const isReport = mimeType === 'application/pdf';
  const type = isReport ? 'text/html' : mimeType;
  const link = document.createElement('a');
  link.href = text === undefined ? uri : URL.createObjectURL(new Blob([text], { type }));
  if (isReport) link.target = '_blank';
  else link.download = fileName;
  link.click();
}

function chooseFileText() {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files[0].text()));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** The browser's stand-ins for the share sheet and the file picker. */
export const BROWSER_DIALOGS = { showSharedFile, chooseFileText };
