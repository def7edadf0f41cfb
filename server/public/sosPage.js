/* global document, location, matchMedia, DOMParser, maplibregl */

// Keeps the SOS page current, and adds a map. The page is complete without this script.

const REFRESH_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 15_000;

const mapSection = document.getElementById('map-section');
let mapPromise;

function loadAsset(tagName, attributes) {
  return new Promise((resolve, reject) => {
    const element = Object.assign(document.createElement(tagName), attributes);
    element.addEventListener('load', resolve);
    element.addEventListener('error', reject);
    document.head.append(element);
  });
}

async function createMap(center) {
  await Promise.all([
    loadAsset('script', { src: 'assets/maplibre-gl.js' }),
    loadAsset('link', { rel: 'stylesheet', href: 'assets/maplibre-gl.css' }),
  ]).catch((error) => {
    // A failed download is tried again at the next refresh.
    mapPromise = undefined;
    throw error;
  });
  mapSection.hidden = false;
  const container = document.getElementById('map');
  const { darkStyle, lightStyle, zoom } = container.dataset;
  const darkScheme = matchMedia('(prefers-color-scheme: dark)');
  const parseStyle = () => JSON.parse(darkScheme.matches ? darkStyle : lightStyle);
  const map = new maplibregl.Map({
    container,
    center,
    zoom: Number(zoom),
    style: parseStyle(),
    attributionControl: false,
    cooperativeGestures: true,
  });
  darkScheme.addEventListener('change', () => map.setStyle(parseStyle()));
  const element = Object.assign(document.createElement('div'), { className: 'marker' });
  return { map, marker: new maplibregl.Marker({ element }).setLngLat(center).addTo(map) };
}

async function updateMarker() {
  const { lat, lng } = document.getElementById('status').dataset;
  if (!lat) return;
  const center = [Number(lng), Number(lat)];
  try {
    const { map, marker } = await (mapPromise ??= createMap(center));
    if (String(marker.getLngLat().toArray()) === String(center)) return;
    marker.setLngLat(center);
    map.easeTo({ center });
  } catch {
    // Without the library or WebGL, the text and the link to a maps app remain.
    mapSection.hidden = true;
  }
}

async function fetchPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!response.ok && response.status !== 404)
    throw new Error(`page has status ${response.status}`);
  return new DOMParser().parseFromString(await response.text(), 'text/html');
}

async function refreshPage() {
  const page = await fetchPage().catch(() => null);
  document.getElementById('connection-warning').hidden = page !== null;
  if (page) {
    const newStatus = page.getElementById('status');
    // The page of an alert that is over has no status.
    if (!newStatus) return location.reload();
    const status = document.getElementById('status');
    if (!status.isEqualNode(newStatus)) status.replaceWith(newStatus);
    void updateMarker();
  }
  setTimeout(refreshPage, REFRESH_INTERVAL_MS);
}

void updateMarker();
setTimeout(refreshPage, REFRESH_INTERVAL_MS);
