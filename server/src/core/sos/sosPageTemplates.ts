const HEAD = `<style>
  .headline { padding: 20px 16px; border-radius: 16px; background: #dc2626; color: #ffffff; }
  .place { font-size: min(1.125rem, 28px); font-weight: 600; }
  .notice { padding: 12px 16px; border-radius: 16px; font-weight: 600; }
  #map { height: 320px; }
  #map-section { position: relative; }
  .attribution {
    position: absolute; bottom: 8px; left: 12px; padding: 0 4px; border-radius: 4px;
    background: var(--background); color: var(--muted); font-size: 11px;
  }
  .marker {
    width: 24px; height: 24px; border: 3px solid #ffffff; border-radius: 50%;
    background: #dc2626; box-shadow: 0 0 0 14px #dc262640, 0 0 0 30px #dc262626;
  }
</style>`;

/** public/sosPage.js replaces `#status` with a newer copy, and draws the map from its attributes. */
export const LIVE_PAGE_TEMPLATES = {
  head: `${HEAD}
<noscript><meta http-equiv="refresh" content="30"></noscript>
<script type="module" src="assets/sosPage.js"></script>`,
  main: `
<p id="connection-warning" class="notice amber" role="alert" hidden>No connection. This page may be out of date.</p>
<div id="status" class="stack"{{#fix}} data-lat="{{lat}}" data-lng="{{lng}}"{{/fix}}>
  <div class="headline">
    <h1>{{title}}</h1>
    <p>SOS sent {{sentTime}}</p>
  </div>
  <div class="card"><div class="stack">
    {{#fix}}
    <div>
      <p class="place">{{placeLabel}}</p>
      <p>{{ageText}}</p>
      <p class="muted">{{coordinateText}}</p>
    </div>
    <a class="button primary" href="{{mapLink}}" rel="noreferrer">Open in maps</a>
    {{/fix}}
    {{^fix}}
    <div>
      <p class="place">Location unknown</p>
      <p class="muted">It will appear here as soon as their phone finds it.</p>
    </div>
    {{/fix}}
  </div></div>
  {{#responderText}}<p class="notice green">{{.}}</p>{{/responderText}}
</div>
<a class="button danger pinned" href="tel:{{emergencyNumber}}">Call {{emergencyNumber}}</a>
<section id="map-section" hidden>
  <div id="map" class="card" data-zoom="{{zoom}}" data-light-style="{{lightStyle}}" data-dark-style="{{darkStyle}}"></div>
  <p class="attribution">{{attribution}}</p>
</section>
<p class="muted centered">Ghatline is not an emergency service.</p>`,
};
