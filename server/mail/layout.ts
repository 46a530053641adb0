import type { Email } from './mailer';

interface EmailAction {
  label: string;
  url: string;
  isDestructive: boolean;
  codeLabel: string;
  code: string;
}

interface EmailContent {
  subject: string;
  heading: string;
  introduction: string;
  action?: EmailAction;
  footnote: string;
}

const FONT = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const MONOSPACE_FONT = "ui-monospace,Menlo,Consolas,'Liberation Mono',monospace";

/** Mail clients that drop the style element keep the light, inline styles. */
const DARK_STYLES = `
  @media (prefers-color-scheme: dark) {
    .page { background: #111112 !important; }
    .card { background: #1A1A1A !important; border-color: #38383A !important; }
    .text { color: #F5F5F6 !important; }
    .muted { color: #A4A6AD !important; border-color: #38383A !important; }
    .code { background: #2A2A2C !important; }
  }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderAction({ label, url, isDestructive, codeLabel, code }: EmailAction): string {
  return `
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:24px 0 0">
      <tr><td align="center" bgcolor="${isDestructive ? '#C9252D' : '#0066DB'}" style="border-radius:10px;mso-padding-alt:12px">
        <a href="${escapeHtml(url)}" style="display:block;padding:12px 16px;font-size:16px;line-height:24px;font-weight:600;color:#FFFFFF;text-decoration:none">${escapeHtml(label)}</a>
      </td></tr>
    </table>
    <p class="muted" style="margin:24px 0 8px;font-size:14px;line-height:20px;color:#62656D">${escapeHtml(codeLabel)}</p>
    <p class="code text" style="margin:0;padding:16px 8px;border-radius:10px;background:#F2F3F5;font-family:${MONOSPACE_FONT};font-size:26px;line-height:32px;font-weight:600;letter-spacing:3px;text-align:center;white-space:nowrap;color:#1F2024">${escapeHtml(code)}</p>`;
}

function renderHtml({ subject, heading, introduction, action, footnote }: EmailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="format-detection" content="telephone=no">
  <title>${escapeHtml(subject)}</title>
  <style>${DARK_STYLES}</style>
</head>
<body class="page" style="margin:0;background:#F2F3F5">
  <div style="display:none">${escapeHtml(introduction)}</div>
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:32px 16px">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:460px;font-family:${FONT}">
      <tr><td style="padding:0 0 16px">
        <table role="presentation" cellpadding="0" cellspacing="0"><tr>
          <td aria-hidden="true" width="32" height="32" align="center" bgcolor="#0066DB" style="border-radius:9px;font-size:20px;line-height:32px;font-weight:700;color:#FFFFFF">&crarr;</td>
          <td class="text" style="padding:0 0 0 10px;font-size:18px;font-weight:600;color:#1F2024">Softreturn</td>
        </tr></table>
      </td></tr>
      <tr><td class="card" style="padding:28px 24px;border:1px solid #DFE1E5;border-radius:14px;background:#FFFFFF">
        <h1 class="text" style="margin:0 0 8px;font-size:22px;line-height:28px;color:#1F2024">${escapeHtml(heading)}</h1>
        <p class="text" style="margin:0;font-size:16px;line-height:24px;color:#1F2024">${escapeHtml(introduction)}</p>
        ${action ? renderAction(action) : ''}
        <p class="muted" style="margin:24px 0 0;padding:16px 0 0;border-top:1px solid #DFE1E5;font-size:14px;line-height:20px;color:#62656D">${escapeHtml(footnote)}</p>
      </td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;
}

function renderText({ heading, introduction, action, footnote }: EmailContent): string {
  const actionParagraphs = action ? [action.url, `${action.codeLabel}\n${action.code}`] : [];
  return `${[heading, introduction, ...actionParagraphs, footnote].join('\n\n')}\n`;
}

export function renderEmail(content: EmailContent): Email {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
}
