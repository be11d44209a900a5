function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows `children` in a modal dialog, where a phone shows a system sheet. */
function showSystemDialog(title, ...children) {
  const closeButton = createElement('button', { onclick: () => dialog.close() }, 'Close');
  const header = createElement('header', {}, title, closeButton);
  const dialog = createElement(
    'dialog',
    { ariaLabel: title, onclose: () => dialog.remove() },
    header,
    ...children,
  );
  document.body.append(dialog);
  dialog.showModal();
}

function showPrintDialog(title, html) {
  const frame = createElement('iframe', { title, srcdoc: html });
  const printButton = createElement(
    'button',
    { onclick: () => frame.contentWindow.print() },
    'Print or save as PDF',
  );
  showSystemDialog(title, frame, printButton);
}

export const browserPrinter = {
  showPrintPreview: async ({ html }) => showPrintDialog('Print preview', html),
  sharePdf: async ({ html }, fileName) => showPrintDialog(fileName, html),
};

export const browserSharing = {
  shareText: async (text) => showSystemDialog('Shared text', createElement('pre', {}, text)),
  async shareFile({ fileName, content, mimeType }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    createElement('a', { href, download: fileName }).click();
  },
};

export const browserFilePicker = {
  async pickFiles() {
    const input = createElement('input', { type: 'file', multiple: true });
    await new Promise((resolve) => {
      Object.assign(input, { onchange: resolve, oncancel: resolve }).click();
    });
    return [...input.files].map((file) => ({
      name: file.name,
      size: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },
};
