import { ApiError } from '@ghatline/domain/contract/errors';
import sax from 'sax';
import type { GpxDocument, GpxLine, GpxParser, GpxPoint } from '../../ports/GpxParser';

/** A file without a root element in its first chunk is refused without reading the rest. */
const CHUNK_BYTES = 32 * 1024;
const MAX_DEPTH = 50;
const MAX_LINE_COUNT = 1000;

interface OpenElement {
  tagName: string;
  /** The object that a `name` child of this element describes. */
  subject?: { name?: string };
}

function parseDegrees(text: unknown, limit: number): number {
  // Some apps write the decimal separator of the phone's language.
  const degrees = typeof text === 'string' && text.trim() ? Number(text.replace(',', '.')) : NaN;
  if (Math.abs(degrees) <= limit) return degrees;
  throw new ApiError('GPX_DAMAGED', `a coordinate is not a number between -${limit} and ${limit}`);
}

function appendPoint(
  points: GpxPoint[] | undefined,
  attributes: Record<string, unknown>,
): GpxPoint {
  const point = { lat: parseDegrees(attributes.lat, 90), lng: parseDegrees(attributes.lon, 180) };
  points?.push(point);
  return point;
}

function appendLine(lines: GpxLine[]): GpxLine {
  const line = { points: [] };
  if (lines.push(line) > MAX_LINE_COUNT) {
    throw new ApiError('GPX_SEPARATE_TRACKS', `file has over ${MAX_LINE_COUNT} tracks or routes`);
  }
  return line;
}

function addElement(
  document: GpxDocument,
  tagName: string,
  attributes: Record<string, unknown>,
): OpenElement['subject'] {
  switch (tagName) {
    case 'gpx':
    case 'metadata':
      return document;
    case 'trk':
      return appendLine(document.tracks);
    case 'rte':
      return appendLine(document.routes);
    case 'wpt':
      return appendPoint(document.waypoints, attributes);
    case 'trkpt':
      return appendPoint(document.tracks.at(-1)?.points, attributes);
    // Garmin stores the road between two route points as rpt extensions of the first.
    case 'rtept':
    case 'rpt':
      return appendPoint(document.routes.at(-1)?.points, attributes);
  }
}

function createNotGpxError(): ApiError {
  return new ApiError('NOT_GPX', 'file does not start with a gpx root element');
}

export const parseGpx: GpxParser = (file) => {
  const document: GpxDocument = { tracks: [], routes: [], waypoints: [] };
  const openElements: OpenElement[] = [];
  let hasRoot = false;

  // Not strict: exporters leave ampersands in names unescaped.
  const parser = sax.parser(false, { lowercase: true, position: false });
  parser.onopentag = ({ name, attributes }) => {
    const tagName = name.slice(name.indexOf(':') + 1);
    if (!hasRoot && tagName !== 'gpx') throw createNotGpxError();
    hasRoot = true;
    openElements.push({ tagName, subject: addElement(document, tagName, attributes) });
    if (openElements.length > MAX_DEPTH) {
      throw new ApiError('GPX_DAMAGED', `elements are nested over ${MAX_DEPTH} deep`);
    }
  };
  parser.onclosetag = () => openElements.pop();
  parser.ontext = parser.oncdata = (text) => {
    const subject = openElements.at(-1)?.tagName === 'name' && openElements.at(-2)?.subject;
    if (subject) subject.name = (subject.name ?? '') + text;
  };

  const decoder = new TextDecoder();
  for (let offset = 0; offset < file.length; offset += CHUNK_BYTES) {
    const chunk = file.subarray(offset, offset + CHUNK_BYTES);
    parser.resume().write(decoder.decode(chunk, { stream: true }));
    if (!hasRoot) throw createNotGpxError();
  }
  if (openElements.length > 0) throw new ApiError('GPX_DAMAGED', 'file ends before </gpx>');
  return document;
};
