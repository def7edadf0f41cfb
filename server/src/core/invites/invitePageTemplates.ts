const ROUTE_ICON_SVG = `<svg viewBox="0 0 24 24">
  <circle cx="5" cy="19" r="2.5"/><circle cx="19" cy="5" r="2.5"/>
  <path d="M8 19h8a3.5 3.5 0 0 0 0-7H8a3.5 3.5 0 0 1 0-7h8"/>
</svg>`;

export const INVITE_TEMPLATES = {
  head: `
<meta name="description" content="{{summary}}">
<meta property="og:type" content="website">
<meta property="og:site_name" content="Ghatline">
<meta property="og:title" content="Join {{title}}">
<meta property="og:description" content="{{summary}}{{#description}} · {{.}}{{/description}}">
<meta property="og:url" content="{{url}}">
<meta property="og:image" content="{{url}}/preview.png">
<meta property="og:image:type" content="image/png">
<meta property="og:image:width" content="{{imageSize.width}}">
<meta property="og:image:height" content="{{imageSize.height}}">
<meta name="twitter:card" content="summary_large_image">
<style>
  .emblem { background-color: {{color}}; color: #ffffff; font-size: 24px; font-weight: 600; }
  .emblem img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
  .eyebrow { color: var(--primary); font-size: 0.875rem; font-weight: 600; }
  .summary::first-letter { text-transform: uppercase; }
  .code {
    padding: 14px; border: 1px solid var(--border); border-radius: 12px; background: var(--surface);
    font-size: min(1.5rem, 30px); font-weight: 700; letter-spacing: 4px; user-select: all;
  }
</style>`,
  main: `
<div class="card">
  <div class="cover" aria-hidden="true">{{{coverSvg}}}</div>
  <div class="stack">
    <div class="emblem" aria-hidden="true">
      {{#emblem}}{{initials}}{{#photoUrl}}<img src="{{.}}" alt="">{{/photoUrl}}{{/emblem}}
      {{^emblem}}${ROUTE_ICON_SVG}{{/emblem}}
    </div>
    <div>
      <p class="eyebrow">{{introduction}}</p>
      <h1>{{title}}</h1>
      <p class="muted summary">{{summary}}</p>
    </div>
    {{#description}}<p>{{.}}</p>{{/description}}
  </div>
</div>
<a class="button primary pinned" href="{{appUrl}}/invite/{{code}}">Open invitation</a>
<a class="button" href="ghatline://invite/{{code}}">I have the Ghatline app</a>
<p class="muted centered">Or enter this code in Ghatline</p>
<p class="code centered">{{formattedCode}}</p>`,
};
