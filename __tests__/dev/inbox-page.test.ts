import { renderInboxPage } from '@/dev/stack/inbox-page';

it("shows a mail's markup as text", () => {
  const markup = '<script>alert(1)</script>';

  const page = renderInboxPage([
    { recipient: markup, subject: markup, text: markup, html: markup, receivedAt: new Date() },
  ]);

  expect(page).toContain('&#60;script&#62;');
  expect(page).not.toContain('<script>');
});
