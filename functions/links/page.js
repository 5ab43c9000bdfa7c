import { currentLocale, say, t } from '@muster/domain/words';
import escapeHtml from 'escape-html';

const STYLE = `
:root{color-scheme:light dark;--page:#f4f6f8;--card:#fff;--text:#16202c;--muted:#526074;--line:#c9d1db;--tint:#ddf3ee;--brand:#0b6b5f;--ink:#0b6b5f}
@media(prefers-color-scheme:dark){:root{--page:#10161d;--card:#1a232e;--text:#e8edf2;--muted:#a3b0c0;--line:#3a4757;--tint:#143a36;--ink:#6fd6c4}}
*{box-sizing:border-box;overflow-wrap:anywhere}
body{margin:0;font:1rem/1.45 system-ui,sans-serif;background:var(--page);color:var(--text)}
header{padding:12px 16px;background:var(--brand);color:#fff;font-size:.85rem}
header b{display:block;font-size:1.15rem}
main{max-width:560px;margin:auto;padding:16px}
h1{margin:24px 0 8px;font-size:1.45rem;text-align:center}
main>p{color:var(--muted);text-align:center}
main>[role]{padding:12px 16px;border-radius:12px;background:var(--tint);color:inherit;font-weight:600}
ul{margin:20px 0;padding:0;border:1px solid var(--line);border-radius:16px;background:var(--card);list-style:none}
svg{flex:none;width:40px;height:40px;padding:9px;border-radius:30%;background:var(--tint);fill:var(--ink)}
main>svg{display:block;width:80px;height:80px;margin:24px auto 0;padding:18px}
li{display:flex;align-items:center;gap:12px;padding:12px 16px;white-space:pre-wrap}
li+li{border-top:1px solid var(--line)}
small{display:block;color:var(--muted);font-size:.9rem}
a{display:block;padding:10px 0;color:inherit}
button{width:100%;min-height:48px;margin-top:8px;border:1px solid var(--line);border-radius:12px;font:inherit;font-weight:600;background:var(--card);color:inherit}
button:first-child{border:0;background:var(--brand);color:#fff}`;

const text = (words) => escapeHtml(say(words));

const element = (name, content, attributes = '') =>
  content ? `<${name}${attributes}>${content}</${name}>` : '';

const tile = (path) =>
  element('svg', path && `<path d="${path}"/>`, ' viewBox="0 0 24 24" aria-hidden="true"');

const row = ({ icon, title, detail = '' }) =>
  tile(icon) + element('div', element('b', text(title)) + element('small', text(detail)));

/** A whole page that needs no script. Every word goes through `text`, so people's own stay text. */
export function renderPage({
  token,
  companyName,
  icon,
  title,
  hint = '',
  rows = [],
  lines = [],
  files = [],
  outcome = '',
  choices = {},
}) {
  const items = [
    ...rows.map(row),
    ...lines.map(text),
    ...files.map(({ name }, index) =>
      element('a', text(name), ` href="?k=${token}&amp;file=${index}"`),
    ),
  ];
  const buttons = Object.entries(choices).map(([value, label]) =>
    element('button', text(label), ` name="choice" value="${escapeHtml(value)}"`),
  );

  return `<!doctype html>
<html lang="${currentLocale()}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<link rel="icon" href="data:,">
<title>Muster</title>
<style>${STYLE}</style>
<header><b>${text(companyName ?? 'Muster')}</b>${text(t('No sign-in needed'))}</header>
<main>
${tile(icon)}
<h1>${text(title)}</h1>
${element('p', text(hint))}
${element('ul', items.map((item) => element('li', item)).join(''))}
${element('p', text(outcome), ' role="status"')}
${element('form', buttons.join(''), ' method="post"')}
</main>`;
}
