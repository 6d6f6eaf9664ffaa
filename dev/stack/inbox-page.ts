import type { InboxMessage } from './inbox';

const REFRESH_SECONDS = 5;
const STYLE = `
  :root { color-scheme: light dark; font: 15px/21px system-ui, sans-serif; }
  body { max-width: 720px; margin: 0 auto; padding: 16px; background: light-dark(#f4f4f6, #1a1a1d); }
  h1 { font-size: 32px; font-weight: 500; }
  h2 { margin: 4px 0 8px; font-size: 20px; }
  article { margin-bottom: 8px; padding: 16px; border-radius: 8px; background: light-dark(#fff, #242428); }
  pre { margin: 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }
  small { color: light-dark(#55555d, #b1b1b8); }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderMessage(message: InboxMessage): string {
  return `<article>
    <small>To ${escapeHtml(message.recipient)} · ${message.receivedAt.toLocaleTimeString()}</small>
    <h2>${escapeHtml(message.subject)}</h2>
    <pre>${escapeHtml(message.text.trim())}</pre>
  </article>`;
}

export function renderInboxPage(messages: readonly InboxMessage[]): string {
  const articles = messages.map(renderMessage).reverse().join('');
  return `<!doctype html>
    <html lang="en">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <meta http-equiv="refresh" content="${REFRESH_SECONDS}">
      <link rel="icon" href="data:,">
      <title>Workface inbox</title>
      <style>${STYLE}</style>
      <h1>Inbox</h1>
      ${articles || '<p>No mail yet. Sign-in codes and invitations appear here.</p>'}
    </html>`;
}
