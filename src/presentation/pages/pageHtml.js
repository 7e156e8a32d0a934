const POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:; " +
  "worker-src blob:; child-src blob:; base-uri 'none'; form-action 'none'";

/** The whole HTML of a page from src/generated. Its policy lets it load nothing from anywhere. */
export const pageHtml = ({ styles, scripts }) =>
  '<!DOCTYPE html><html><head><meta charset="utf-8">' +
  `<meta http-equiv="Content-Security-Policy" content="${POLICY}">` +
  '<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">' +
  `<style>${styles.join('')}</style></head>` +
  `<body><div id="root"></div>${scripts.map((script) => `<script>${script}</script>`).join('')}</body></html>`;
