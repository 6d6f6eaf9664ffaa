const FONT_FAMILY = 'Manrope, -apple-system, Segoe UI, Roboto, sans-serif';

/** Mail clients drop stylesheets and block images, so the logo is drawn with inline styles. */
const LOGO_BARS = [
  { offset: 0, color: '#FFFFFF' },
  { offset: 7, color: '#FFFFFF' },
  { offset: 14, color: '#D9F24B' },
];

interface MailContent {
  heading: string;
  introduction: string;
  /** The one value that the reader must copy. */
  highlight: string;
  highlightFontSize: number;
  conclusion: string;
}

function renderHtml(content: MailContent): string {
  const logo = (
    <div style="width:30px;padding:13px 9px 9px;border-radius:12px;background:#121317">
      {LOGO_BARS.map(({ offset, color }) => (
        <div
          style={`width:16px;height:5px;margin:0 0 4px ${offset}px;border-radius:3px;background:${color}`}
        />
      ))}
    </div>
  );
  const document = (
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body
        style={`margin:0;padding:24px 16px;background:#F4F4F6;color:#1B1B1F;font:15px/21px ${FONT_FAMILY}`}
      >
        <div style="max-width:440px;margin:0 auto;padding:24px;border-radius:8px;background:#FFFFFF">
          {logo}
          <h1 style="margin:20px 0 8px;font-size:24px;line-height:30px;font-weight:500">
            {content.heading}
          </h1>
          <p style="margin:0">{content.introduction}</p>
          <p
            style={`margin:20px 0;padding:16px;border-radius:8px;background:#EEEEF2;font-size:${content.highlightFontSize}px;line-height:1.2;text-align:center;overflow-wrap:anywhere`}
          >
            {content.highlight}
          </p>
          <p style="margin:0;color:#55555D">{content.conclusion}</p>
        </div>
      </body>
    </html>
  );
  return `<!doctype html>${document.toString()}`;
}

export function renderMailBody(content: MailContent): { text: string; html: string } {
  const paragraphs = [content.heading, content.introduction, content.highlight, content.conclusion];
  return { text: paragraphs.join('\n\n'), html: renderHtml(content) };
}
