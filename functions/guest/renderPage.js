import escapeHtml from 'escape-html';

/** Returns the guest page's HTML. web/guest/main.js renders `sharedState` into it. */
export function renderPage(sharedState) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#14171e" />
    <title>${escapeHtml(sharedState.bandName ?? 'Tutti')}</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/guest/styles/controls.css" />
    <link rel="stylesheet" href="/guest/styles/layout.css" />
    <link rel="stylesheet" href="/guest/styles/cards.css" />
    <script type="module" src="/guest/main.js"></script>
  </head>
  <body data-shared-state="${escapeHtml(JSON.stringify(sharedState))}">
    <noscript>
      <div class="empty-state">
        <p>Turn on JavaScript to see the show.</p>
        <p lang="tr">Konseri görmek için JavaScript’i aç.</p>
      </div>
    </noscript>
  </body>
</html>
`;
}
