import type { PrintParameters } from '../export';

const CONTAINER_ID = 'print-document';

/** Shows only the container on paper, and undoes the app's viewport-sized layout, which would cut it to one page. */
const CONTAINER_STYLE = `
  @media screen { #${CONTAINER_ID} { display: none; } }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; }
    body > :not(#${CONTAINER_ID}) { display: none !important; }
  }`;

function createContainer(html: string): HTMLElement {
  const printDocument = new DOMParser().parseFromString(html, 'text/html');
  const documentStyles = [...printDocument.querySelectorAll('style')];
  for (const style of documentStyles) {
    style.media = 'print';
  }
  const containerStyle = document.createElement('style');
  containerStyle.textContent = CONTAINER_STYLE;

  const container = document.createElement('div');
  container.id = CONTAINER_ID;
  container.lang = printDocument.documentElement.lang;
  container.append(containerStyle, ...documentStyles, ...printDocument.body.childNodes);
  return container;
}

/**
 * Opens the system print dialog for `html`. The content is printed as part of the app's own page, because WKWebView
 * cannot print an iframe.
 */
export async function printHtml({ html, fileName }: Pick<PrintParameters, 'html' | 'fileName'>): Promise<void> {
  document.getElementById(CONTAINER_ID)?.remove();
  const container = createContainer(html);
  document.body.append(container);
  await document.fonts.ready;

  // Print dialogs suggest the page title as the name of a PDF, and add the extension.
  const pageTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  window.addEventListener(
    'afterprint',
    () => {
      container.remove();
      document.title = pageTitle;
    },
    { once: true },
  );
  window.print();
}
