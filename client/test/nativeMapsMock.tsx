// react-native-maps publishes no mock. Its views become host elements that keep their props.
import { jest } from '@jest/globals';
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const nativeMapHandle = { animateCamera: jest.fn(), getCamera: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeMapHandle);
  return <View {...props} />;
}

export function Marker(props) {
  return <View testID="map-marker" {...props} />;
}

export function Polyline(props) {
  return <View testID="map-polyline" {...props} />;
}
