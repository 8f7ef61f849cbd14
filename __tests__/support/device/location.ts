import { Platform } from 'react-native';

type Permission = 'granted' | 'denied' | 'undetermined';
interface Watch {
  options;
  onFix: (fix) => void;
  onError?: (reason: string) => void;
  dead: boolean;
}

const defaults = () => ({
  permission: 'granted' as Permission,
  /** What the user chooses in the system's dialog. */
  answer: 'granted' as Permission,
  servicesOn: true,
  approximate: false,
  /** How often the system's dialog has been shown. */
  prompts: 0,
  watchesStarted: 0,
  watches: new Set<Watch>(),
  position: undefined as { latitude: number; longitude: number; accuracy: number } | undefined,
  /** A watch's subscription arrives when this does. */
  subscribing: Promise.resolve(),
});

/** The device's location services. Call `moveTo` inside `act` once the app runs. */
export const location = {
  ...defaults(),
  /** Sends one fix to each watch; a watch that starts later gets a fresh one. */
  moveTo({ lat, lng }: { lat: number; lng: number }, accuracy = 8, ageMs = 0) {
    location.position = { latitude: lat, longitude: lng, accuracy };
    location.watches.forEach(watch => deliver(watch, ageMs));
  },
  /** iOS says so to the error handler; Android says nothing. */
  killWatches() {
    [...location.watches].forEach(watch => {
      watch.dead = true;
      if (Platform.OS === 'ios') watch.onError?.('Cannot obtain current location');
    });
  },
};

function deliver(watch: Watch, ageMs = 0) {
  const { position, servicesOn, permission, approximate, watches } = location;
  if (!position || !servicesOn || permission !== 'granted') return;
  if (watch.dead || !watches.has(watch)) return;
  const coords = approximate ? { ...position, accuracy: 2000 } : position;
  watch.onFix({ coords, timestamp: Date.now() - ageMs });
}

function permissionResponse() {
  const status = Platform.OS === 'ios' && !location.servicesOn ? 'denied' : location.permission;
  const granted = status === 'granted';
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: location.approximate ? 'reduced' : 'full' } }
      : { android: { accuracy: !granted ? 'none' : location.approximate ? 'coarse' : 'fine' } };
  // `canAskAgain` is unreliable on phones, so here it is always wrong.
  return { status, granted, canAskAgain: status !== 'undetermined', expires: 'never', ...details };
}

const mockExpoLocation = {
  Accuracy: { Lowest: 1, Low: 2, Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 },
  hasServicesEnabledAsync: async () => location.servicesOn,
  getForegroundPermissionsAsync: async () => permissionResponse(),
  async requestForegroundPermissionsAsync() {
    if (location.permission === 'undetermined') {
      location.prompts++;
      location.permission = location.answer;
    }
    return permissionResponse();
  },
  async watchPositionAsync(options, onFix, onError) {
    if (location.permission !== 'granted') throw new Error('Not authorized to use location');
    if (!location.servicesOn) throw new Error('Location services are disabled');
    const watch = { options, onFix, onError, dead: false };
    const { watches } = location;
    watches.add(watch);
    location.watchesStarted++;
    await location.subscribing;
    deliver(watch);
    return { remove: () => watches.delete(watch) };
  },
};

jest.mock('expo-location', () => mockExpoLocation);

beforeEach(() => {
  Object.assign(location, defaults());
});
