import { MAP_COLORS } from '@ghatline/domain/maps/mapColors';
import { encodePolyline } from '@ghatline/domain/maps/polyline';
import { projectToViewport } from '@ghatline/domain/maps/projection';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform, useColorScheme } from 'react-native';
import { nativeMapHandle } from '../../../test/nativeMapsMock';
import { pressButton } from '../../../test/pressButton';
import { renderScreen } from '../../../test/renderScreen';
import { Text } from '../../components/Text';
import { ExpandableRouteMap } from './components/ExpandableRouteMap';
import { MapMarker } from './components/MapMarker';
import { MapView } from './components/MapView';
import { RouteMap } from './components/RouteMap';
import { RouteThumbnail } from './components/RouteThumbnail';

const SIZE = { width: 390, height: 280 };
const waypoints = [
  { label: 'Cubbon Park', lat: 12.9763, lng: 77.5929 },
  { label: 'Hassan', lat: 13.0072, lng: 76.0962 },
  { label: 'Chikmagalur', lat: 13.3161, lng: 75.772 },
];
const route = {
  routePolyline: encodePolyline(waypoints),
  legs: [{ offRoadRanges: [] }, { offRoadRanges: [{ startIndex: 1, endIndex: 2 }] }],
};
const center = { lat: 12.97, lng: 77.59 };

/** Reports a layout to each map's views, the outer one first, since it then renders the inner. */
function layOutMaps() {
  for (const testId of ['route-map', 'map-frame']) {
    for (const view of screen.queryAllByTestId(testId)) {
      fireEvent(view, 'layout', { nativeEvent: { layout: SIZE } });
    }
  }
}

function getMapProps() {
  return screen.getAllByTestId('map').at(-1).props;
}

function createMapView(props) {
  return (
    <MapView accessibilityLabel="Map" camera={{ center: { ...center }, zoom: 14 }} {...props} />
  );
}

function renderReadyMapView(props) {
  render(createMapView(props));
  layOutMaps();
  act(() => getMapProps().onMapReady());
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeMapHandle.animateCamera.mockClear();
  useColorScheme.mockReturnValue('light');
});

test('a route has a cased line, a dashed stretch and labelled markers', () => {
  render(<RouteMap waypoints={waypoints} route={route} />);
  layOutMaps();

  const [casing, line, dashes] = screen.getAllByTestId('map-polyline').map(({ props }) => props);
  expect(casing).toMatchObject({ strokeWidth: 11, strokeColor: MAP_COLORS.light.routeCasing });
  expect(line).toMatchObject({ strokeWidth: 7, strokeColor: MAP_COLORS.light.routeLine });
  expect(dashes.coordinates.at(-1)).toEqual({ latitude: 13.3161, longitude: 75.772 });
  expect(dashes.lineDashPattern[0]).toBe(Platform.OS === 'android' ? 7 * PixelRatio.get() : 7);
  for (const { label } of waypoints) {
    expect(screen.getByText(label, { includeHiddenElements: true })).toBeTruthy();
  }
});

test('the route is fitted inside the padding, which is applied once the map is ready', () => {
  render(<RouteMap waypoints={waypoints} route={route} padding={{ top: 100 }} />);
  layOutMaps();
  expect(getMapProps().mapPadding).toBeUndefined();
  expect(nativeMapHandle.animateCamera).not.toHaveBeenCalled();

  act(() => getMapProps().onMapReady());
  expect(getMapProps().mapPadding).toEqual({ top: 100, right: 0, bottom: 0, left: 0 });
  const [camera] = nativeMapHandle.animateCamera.mock.lastCall;
  const viewport = {
    center: { lat: camera.center.latitude, lng: camera.center.longitude },
    zoom: camera.zoom - 1,
    width: 390,
    height: 180,
  };
  expect(projectToViewport(waypoints[2], viewport).x).toBeCloseTo(52);
  expect(projectToViewport(waypoints[0], viewport).x).toBeCloseTo(390 - 52);
});

test('the camera moves only when its value changes, and stays for null', () => {
  renderReadyMapView();
  screen.rerender(createMapView());
  screen.rerender(createMapView({ camera: null }));
  expect(nativeMapHandle.animateCamera).toHaveBeenCalledTimes(1);

  screen.rerender(createMapView({ camera: { center, zoom: 14, heading: 90 } }));
  expect(nativeMapHandle.animateCamera.mock.lastCall[0]).toMatchObject({ heading: 90, zoom: 15 });
});

test('the reported zoom is the requested zoom on both platforms', async () => {
  const onViewChange = jest.fn();
  renderReadyMapView({ onViewChange });
  const { zoom, altitude, ...camera } = nativeMapHandle.animateCamera.mock.lastCall[0];
  nativeMapHandle.getCamera.mockResolvedValue({
    ...camera,
    ...Platform.select({ android: { zoom }, ios: { altitude } }),
  });

  await act(async () => getMapProps().onRegionChangeComplete());
  expect(onViewChange).toHaveBeenCalledTimes(2);
  expect(onViewChange.mock.lastCall[0].zoom).toBeCloseTo(14);
});

test('a map that is attached again keeps the view that the rider moved it to', () => {
  const onViewChange = jest.fn();
  renderReadyMapView({ onViewChange });
  screen.rerender(createMapView({ onViewChange, camera: null }));

  act(() => getMapProps().onMapReady());
  expect(onViewChange).toHaveBeenCalledTimes(1);
});

test('a tap on the map gives its coordinate, and a tap on a marker does not', () => {
  const onPress = jest.fn();
  renderReadyMapView({ onPress });
  const coordinate = { latitude: 13, longitude: 77 };

  getMapProps().onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
  getMapProps().onPress({ nativeEvent: { coordinate } });
  expect(onPress.mock.calls).toEqual([[{ lat: 13, lng: 77 }]]);
});

test('a marker tracks its view briefly after its content changes, but not after a move', () => {
  const content = <Text>now</Text>;
  const createProps = (coordinate, children) => ({
    children: <MapMarker coordinate={coordinate}>{children}</MapMarker>,
  });
  const isTracking = () => screen.getByTestId('map-marker').props.tracksViewChanges;
  renderReadyMapView(createProps(center, content));
  expect(isTracking()).toBe(true);
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(createMapView(createProps(waypoints[0], content)));
  expect(isTracking()).toBe(false);
  screen.rerender(createMapView(createProps(waypoints[0], <Text>2 min ago</Text>)));
  expect(isTracking()).toBe(true);
});

test('on iOS a marker keeps its largest size, so that smaller content stays on its point', () => {
  renderReadyMapView({ children: <MapMarker coordinate={center} accessibilityLabel="Meera" /> });
  const getContent = () => screen.getByTestId('map-marker').findByProps({ collapsable: false });
  act(() => getContent().props.onLayout?.({ nativeEvent: { layout: { width: 300, height: 40 } } }));

  expect(getContent().props.style).toEqual(
    Platform.OS === 'ios' ? { minWidth: 300, minHeight: 40 } : null,
  );
});

test('a still map opens an interactive one full screen', () => {
  renderScreen(
    <ExpandableRouteMap title="Coffee country run" waypoints={waypoints} route={route} />,
  );
  layOutMaps();
  expect(getMapProps().scrollEnabled).toBe(false);

  pressButton('Open the map full screen');
  layOutMaps();
  expect(getMapProps().scrollEnabled).toBe(true);

  pressButton('Close map');
  expect(screen.getAllByTestId('map')).toHaveLength(1);
});

test('the map and the thumbnail follow the dark theme', () => {
  useColorScheme.mockReturnValue('dark');
  renderScreen(
    <>
      {createMapView()}
      <RouteThumbnail url="/map/thumbnails/1" size="small" />
    </>,
  );
  layOutMaps();

  expect(getMapProps().userInterfaceStyle).toBe('dark');
  expect(getMapProps().customMapStyle[0].stylers).toEqual([{ color: MAP_COLORS.dark.land }]);
  expect(screen.getByTestId('route-thumbnail').props.source).toEqual([
    { uri: 'https://ghatline.test/map/thumbnails/1?theme=dark&size=small' },
  ]);
});
