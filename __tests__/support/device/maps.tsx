import { Component, createElement } from 'react';
import { Platform, View } from 'react-native';

const defaults = () => ({
  /** Whether the Android build was given a Google key. */
  hasAndroidKey: false,
  /** The mounted map's props, and the region that it shows. */
  props: undefined,
  region: undefined,
  /** Set it to false before the launch to keep the map loading until `finishLoading()`. */
  loadsAtOnce: true,
  finishLoading: () => {},
});

/** The device's own map. */
export const maps = defaults();

class MapView extends Component<any, { isReady: boolean }> {
  state = { isReady: maps.loadsAtOnce };

  componentDidMount() {
    if (Platform.OS === 'android' && !maps.hasAndroidKey) throw new Error('API key not found');
    maps.region = this.props.initialRegion;
    maps.finishLoading = () => this.setState({ isReady: true }, this.props.onMapReady);
    if (this.state.isReady) this.props.onMapReady?.();
  }

  animateToRegion(region) {
    if (!this.state.isReady) return;
    maps.region = region;
    this.props.onRegionChangeComplete?.(region, { isGesture: false });
  }

  render() {
    maps.props = this.props;
    return createElement(View, { testID: 'device-map' }, this.state.isReady && this.props.children);
  }
}

const feature = (testID: string) =>
  function Feature(props) {
    return createElement(View, { testID, ...props });
  };

const mockLibrary = {
  __esModule: true,
  default: MapView,
  Marker: feature('marker'),
  Polyline: feature('polyline'),
  Circle: feature('circle'),
};

jest.mock('react-native-maps', () => mockLibrary);

beforeEach(() => {
  Object.assign(maps, defaults());
});
