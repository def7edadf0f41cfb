@tailwind base;
@tailwind components;
@tailwind utilities;

:root {
  --color-background: #ffffff;
  --color-surface: #f8fafc;
  --color-border: #e2e8f0;
  --color-input: #f1f5f9;
  --color-foreground: #0f172a;
  --color-muted: #475569;
  --color-input-muted: #475569;
  --color-primary: #15803d;
  --color-on-primary: #ffffff;
  --color-danger-text: #b91c1c;
  --color-warning: #b45309;
  --color-green-fill: #dcfce7;
  --color-green-text: #166534;
  --color-blue-fill: #dbeafe;
  --color-blue-text: #1d4ed8;
  --color-amber-fill: #fef3c7;
  --color-amber-text: #b45309;
  --color-red-fill: #fee2e2;
  --color-red-text: #b91c1c;
  --color-neutral-fill: #e2e8f0;
  --color-neutral-text: #334155;

  /* The same in both themes. */
  --color-input-border: #64748b;
  --color-danger: #dc2626;
  --color-instruction: #137333;
  --color-white: #ffffff;
  --color-ink: #0f172a;
  --color-scrim: #02061799;
  --color-gold-light: #fde68a;
  --color-gold: #f59e0b;
  --color-gold-text: #451a03;
  --color-teal: #115e59;
  --color-indigo: #3730a3;
  --color-sky: #075985;
  --color-orange: #c2410c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --color-background: #0f172a;
    --color-surface: #1e293b;
    --color-border: #334155;
    --color-input: #334155;
    --color-foreground: #f8fafc;
    --color-muted: #94a3b8;
    --color-input-muted: #cbd5e1;
    --color-primary: #22c55e;
    --color-on-primary: #0f172a;
    --color-danger-text: #f87171;
    --color-warning: #fbbf24;
    --color-green-fill: #14532d;
    --color-green-text: #86efac;
    --color-blue-fill: #1e3a8a;
    --color-blue-text: #bfdbfe;
    --color-amber-fill: #4d3512;
    --color-amber-text: #fbbf24;
    --color-red-fill: #4c1d24;
    --color-red-text: #fca5a5;
    --color-neutral-fill: #334155;
    --color-neutral-text: #cbd5e1;
  }
}
