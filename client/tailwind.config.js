const { readFileSync } = require('node:fs');
const path = require('node:path');

const stylesheet = readFileSync(path.join(__dirname, 'global.css'), 'utf8');
const colorTokens = [...new Set(stylesheet.match(/(?<=--color-)[\w-]+(?=:)/g))];

const focusRing = { outline: '2px solid var(--color-foreground)', outlineOffset: '-2px' };

/** Element and pseudo-class selectors, which only a browser applies. */
function addBrowserStyles({ addBase }) {
  addBase({
    html: { colorScheme: 'light dark', backgroundColor: 'var(--color-background)' },
    'input::placeholder, textarea::placeholder': { color: 'var(--color-input-muted)' },
    input: { textOverflow: 'ellipsis' },
    // As on a phone, flexible text may get narrower than its longest word.
    ':where(.shrink, .flex-1)': { minWidth: '0' },
    'body :focus-visible': focusRing,
    // The field around an input shows its focus.
    'body input:focus-visible, body textarea:focus-visible': { outline: 'none' },
  });
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  // With the default, NativeWind throws in a browser's development build. The tokens follow the
  // system through the media query in global.css, and nothing uses the `dark:` variant.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  // The kit builds these class names from a `ColorToken` prop.
  safelist: colorTokens.flatMap((token) => [`text-${token}`, `bg-${token}`]),
  // Android selects a bundled font by its family name alone, so each weight is a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorTokens.map((token) => [token, `var(--color-${token})`])),
    },
    extend: {
      fontFamily: {
        regular: ['Inter_400Regular', 'sans-serif'],
        medium: ['Inter_500Medium', 'sans-serif'],
        semibold: ['Inter_600SemiBold', 'sans-serif'],
        bold: ['Inter_700Bold', 'sans-serif'],
      },
      keyframes: { 'slide-up': { from: { transform: 'translateY(100%)' } } },
      animation: { 'slide-up': 'slide-up 200ms ease-out' },
      maxWidth: { column: '600px' },
    },
  },
  plugins: [addBrowserStyles],
};
