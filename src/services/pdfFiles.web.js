// A browser makes no file. Its print dialog opens on the same document, and can save it as a PDF.
let frame;

export function clearTemporaryPdfs() {
  frame?.remove();
}

export async function renderPdf({ html }) {
  clearTemporaryPdfs();
  const own = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  frame = own;
  own.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    own.onload = resolve;
    document.body.append(own);
  });
  await own.contentDocument.fonts.ready;

  function share() {
    // The dialog names the file after the top page.
    const appTitle = document.title;
    document.title = own.contentDocument.title;
    own.contentWindow.print();
    document.title = appTitle;
  }
  return { share, discard: () => own.remove() };
}
