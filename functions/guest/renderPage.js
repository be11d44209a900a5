import escapeHtml from 'escape-html';

/**
 * Returns the guest page's HTML. web/guest/main.js replaces the body with a view of `sharedState`,
 * so the body's own text stays only if the scripts do not run.
 */
export function renderPage(sharedState) {
  const title = escapeHtml(sharedState.bandName ?? 'Tutti');
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f3f5f9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#14171e" />
    <title>${title}</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/guest/styles/page.css" />
    <script type="module" src="/guest/main.js"></script>
  </head>
  <body data-shared-state="${escapeHtml(JSON.stringify(sharedState))}">
    <div class="empty-state load-error">
      <h1>${title}</h1>
      <p>Not loading? Check your connection and that JavaScript is on, then reload.</p>
      <p lang="tr">Açılmıyor mu? İnternet ve JavaScript açıkken sayfayı yenile.</p>
    </div>
  </body>
</html>
`;
}
