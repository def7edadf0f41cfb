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
  .cover svg { width: 100%; height: 148px; }
  .emblem {
    position: relative; display: grid; place-items: center; overflow: hidden; width: 76px; height: 76px;
    margin: -54px 0 0 -4px; border: 4px solid var(--surface); border-radius: 24px;
    background: {{color}} padding-box; color: #ffffff; font-size: 24px; font-weight: 600;
  }
  .emblem img { position: absolute; width: 100%; height: 100%; object-fit: cover; }
  .eyebrow { color: var(--primary); font-size: 0.875rem; font-weight: 600; }
  .code {
    padding: 14px; border: 1px dashed var(--input-border); border-radius: 12px;
    font-size: 1.5rem; font-weight: 700; letter-spacing: 4px; user-select: all;
  }
</style>`,
  main: `
<div class="card">
  <div class="cover" aria-hidden="true">{{{coverSvg}}}</div>
  <div class="stack">
    <div class="emblem" aria-hidden="true">{{initials}}{{#emblemUrl}}<img src="{{.}}" alt="">{{/emblemUrl}}</div>
    <div>
      <p class="eyebrow">{{introduction}}</p>
      <h1>{{title}}</h1>
      <p class="muted">{{summary}}</p>
    </div>
    {{#description}}<p>{{.}}</p>{{/description}}
  </div>
</div>
<a class="button primary" href="{{appUrl}}/invite/{{code}}">Open invitation</a>
<a class="button" href="ghatline://invite/{{code}}">I have the Ghatline app</a>
<p class="muted centered">Or enter this code in Ghatline</p>
<p class="code centered">{{formattedCode}}</p>`,
};
