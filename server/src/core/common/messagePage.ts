import { buildCoverSvg } from '@ghatline/domain/common/artwork';
import type { FileOutput } from '@ghatline/domain/contract/endpoint';
import { renderPage } from './htmlPage';

interface MessageView {
  title: string;
  message: string;
  /** Shows a green tick instead of the amber exclamation mark. */
  isSuccess?: boolean;
  appLink?: string;
  callNumber?: string;
}

/** The empty id selects the first identity colour. */
const COVER_SVG = buildCoverSvg('');

const MESSAGE_TEMPLATE = `
<div class="card">
  <div class="cover" aria-hidden="true">${COVER_SVG}</div>
  <div class="stack">
    <div class="emblem {{tone}}" aria-hidden="true">
      <svg viewBox="0 0 24 24"><circle cx="12" cy="12" r="10"/><path d="{{iconPath}}"/></svg>
    </div>
    <h1>{{title}}</h1>
    <p>{{message}}</p>
  </div>
</div>
{{#appLink}}<a class="button primary pinned" href="{{.}}">Open Ghatline</a>{{/appLink}}
{{#callNumber}}<a class="button danger pinned" href="tel:{{.}}">Call {{.}}</a>{{/callNumber}}`;

const SUCCESS_ICON = { tone: 'green', iconPath: 'M8 12.5l3 3 5-6' };
const WARNING_ICON = { tone: 'amber', iconPath: 'M12 7.5v5M12 16.5h.01' };

export function renderMessagePage(view: MessageView, status = 200): FileOutput {
  const icon = view.isSuccess ? SUCCESS_ICON : WARNING_ICON;
  return { ...renderPage({ main: MESSAGE_TEMPLATE }, { ...view, ...icon }), status };
}
