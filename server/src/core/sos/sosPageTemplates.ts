const HEAD = `<style>
  .headline { padding: 20px 16px; border-radius: 16px; background: #dc2626; color: #ffffff; }
  .place { font-size: 1.125rem; font-weight: 600; }
  .warning { padding: 12px 16px; border-radius: 16px; background: #fef3c7; color: #92400e; font-weight: 600; }
  #map { height: 320px; }
  #map-section[hidden] { display: none; }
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
<p id="connection-warning" class="warning" role="alert" hidden>No connection. This page may be out of date.</p>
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
    {{#responderText}}<p>{{.}}</p>{{/responderText}}
  </div></div>
</div>
<a class="button" href="tel:{{emergencyNumber}}">Call {{emergencyNumber}}</a>
<section id="map-section" class="stack" hidden>
  <div id="map" class="card" data-zoom="{{zoom}}" data-light-style="{{lightStyle}}" data-dark-style="{{darkStyle}}"></div>
  <p class="muted">{{attribution}}</p>
</section>
<p class="muted centered">Ghatline is not an emergency service.</p>`,
};
