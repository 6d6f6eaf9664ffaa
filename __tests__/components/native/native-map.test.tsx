import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMap } from '@/components/native/NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="map" {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});
jest.mock('@/components/native/media-components', () => ({}));

const VIEWPORT = { lat: 45.5, lon: -122.7, zoom: 15 };
const PROPS = {
  size: { width: 256, height: 256 },
  viewport: VIEWPORT,
  markers: [],
  onViewportChange: jest.fn(),
};

beforeEach(() => jest.clearAllMocks());

test('a viewport that the map reported is not sent back to it', () => {
  render(<NativeMap {...PROPS} />);

  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', {
    latitude: 10,
    longitude: 20,
    latitudeDelta: 40,
    longitudeDelta: 45,
  });
  screen.rerender(<NativeMap {...PROPS} viewport={{ lat: 10, lon: 20, zoom: 3 }} />);

  expect(PROPS.onViewportChange).toHaveBeenCalledWith({ lat: 10, lon: 20, zoom: 3 });
  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('a new viewport moves the map', () => {
  render(<NativeMap {...PROPS} />);

  screen.rerender(<NativeMap {...PROPS} viewport={{ lat: 10, lon: 20, zoom: 3 }} />);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 10, longitude: 20, longitudeDelta: expect.closeTo(45) }),
    expect.any(Number),
  );
});

test('pressing a marker calls its handler', () => {
  const onPress = jest.fn();
  const marker = {
    id: '1',
    lat: 45.5,
    lon: -122.7,
    label: 'Pin',
    color: 'accent',
    content: 2,
    isSelected: false,
    onPress,
  } as const;
  render(<NativeMap {...PROPS} markers={[marker]} />);

  fireEvent.press(screen.getByLabelText('Pin'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['android', false, false],
  ['android', true, true],
  ['ios', false, true],
])(
  'on %s with hasGoogleMapsKey %s, offering the map is %s',
  (platform, hasGoogleMapsKey, isOffered) => {
    jest.resetModules();
    jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasGoogleMapsKey } } }));
    jest.doMock('@/components/native/NativeDatePicker', () => ({}));
    jest.doMock('@/components/native/NativeMap', () => ({ NativeMap }));
    jest.replaceProperty(jest.requireActual('react-native').Platform, 'OS', platform);

    const { nativeComponents } = jest.requireActual('@/components/native');

    expect(nativeComponents.Map).toBe(isOffered ? NativeMap : null);
  },
);
