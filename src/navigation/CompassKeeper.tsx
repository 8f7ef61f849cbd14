import { useEffect } from 'react';
import type { StackParams } from '../core/screenParams';
import { useTour } from '../shared/useTour';
import { runCompass } from '../stores/compassStore';
import { useDeviceStore } from '../stores/deviceStore';

const ON_THE_WAY_TO_AR: (keyof StackParams)[] = ['Window', 'Navigate', 'Ar'];

/** Runs the compass across these screens without a break, so that it has settled when AR opens. */
export function CompassKeeper({ screen }: { screen: keyof StackParams | undefined }): null {
  const { magneticField } = useTour().pack;
  const inForeground = useDeviceStore(state => state.inForeground);
  const wanted = inForeground && screen !== undefined && ON_THE_WAY_TO_AR.includes(screen);
  useEffect(() => (wanted ? runCompass(magneticField) : undefined), [wanted, magneticField]);
  return null;
}
