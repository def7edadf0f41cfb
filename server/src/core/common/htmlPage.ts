import { buildLogoSvg } from '@ghatline/domain/common/artwork';
import type { FileOutput } from '@ghatline/domain/contract/endpoint';
import Mustache from 'mustache';

/** The font and the colours of client/global.css that a page without the app needs. */
const STYLES = `
  @font-face {
    font-family: Inter; font-weight: 100 900; font-display: swap;
    src: url(/assets/fonts/inter-latin-wght-normal.woff2) format("woff2");
  }
  :root {
    color-scheme: light dark;
    --background: #ffffff; --surface: #f8fafc; --border: #e2e8f0; --input-border: #64748b;
    --foreground: #0f172a; --muted: #475569; --primary: #15803d; --on-primary: #ffffff;
    --green-fill: #dcfce7; --green-text: #166534; --amber-fill: #fef3c7; --amber-text: #b45309;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0f172a; --surface: #1e293b; --border: #334155;
      --foreground: #f8fafc; --muted: #94a3b8; --primary: #22c55e; --on-primary: #0f172a;
      --green-fill: #14532d; --green-text: #86efac; --amber-fill: #4d3512; --amber-text: #fbbf24;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  svg { display: block; }
  body {
    max-width: 480px; margin: 0 auto; padding: 0 16px 24px;
    background: var(--background); color: var(--foreground);
    font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { display: flex; align-items: center; gap: 12px; padding: 16px 0; font-size: 20px; font-weight: 700; }
  header svg { width: 40px; height: 40px; }
  main, .stack { display: grid; gap: 12px; }
  h1 { font-size: min(1.5rem, 36px); line-height: 1.3; letter-spacing: -0.4px; }
  .muted { color: var(--muted); font-size: 0.875rem; }
  .centered { text-align: center; }
  .card { overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
  .card > .stack { padding: 16px; }
  .cover svg { width: 100%; height: clamp(104px, 20vh, 168px); }
  .emblem {
    position: relative; display: grid; place-items: center; overflow: hidden; width: 76px; height: 76px;
    margin: -54px 0 0 -4px; border: 4px solid var(--surface); border-radius: 24px; background-clip: padding-box;
  }
  .emblem svg {
    width: 32px; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round;
  }
  .green { background-color: var(--green-fill); color: var(--green-text); }
  .amber { background-color: var(--amber-fill); color: var(--amber-text); }
  .button {
    display: grid; place-items: center; min-height: 56px; padding: 4px 16px; border-radius: 12px;
    border: 1px solid var(--input-border); color: inherit; font-weight: 600; text-decoration: none;
    font-size: min(1rem, 22px); text-align: center;
  }
  .button.primary { border: 0; background: var(--primary); color: var(--on-primary); }
  .button.danger { border: 0; background: #dc2626; color: #ffffff; }
  .button.pinned {
    position: sticky; bottom: 12px;
    box-shadow: -12px 0 0 12px var(--background), 12px 0 0 12px var(--background);
  }
  .button:active { opacity: 0.7; }`;

const LOGO_SVG = buildLogoSvg();
const FAVICON_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">${LOGO_SVG}</svg>`;

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en-IN">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>{{title}} · Ghatline</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(FAVICON_SVG)}">
<style>${STYLES}</style>
{{>head}}
</head>
<body>
<header><span aria-hidden="true">${LOGO_SVG}</span>Ghatline</header>
<main>
{{>main}}
</main>
</body>
</html>`;

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Mustache also escapes the slashes of a URL, which some link crawlers do not decode. */
function escapeHtml(value: string | number): string {
  return String(value).replace(
    /[&<>"']/g,
    (character) => HTML_ENTITIES[character as keyof typeof HTML_ENTITIES],
  );
}

/** Renders Mustache templates inside the shared layout. Attribute values must be quoted. */
export function renderPage<View extends { title: string }>(
  templates: { head?: string; main: string },
  view: View,
): FileOutput {
  return {
    contentType: 'text/html; charset=utf-8',
    content: Mustache.render(LAYOUT_TEMPLATE, view, templates, { escape: escapeHtml }),
  };
}
