import { windowNumber } from './samplePack';

const THEN = '2027-01-05T09:00:00.000Z';

export const idsOf = (...numbers: number[]) => numbers.map(number => windowNumber(number).id);

export const userRoute = (name: string, windowIds: string[]) => ({
  id: name.toLowerCase(),
  name,
  windowIds,
  createdAt: THEN,
  updatedAt: THEN,
});

export const runOf = ({ id, name, windowIds }, index: number, state = 'active') => ({
  routeId: id,
  kind: 'user',
  index,
  state,
  name,
  windowIds,
});

export const visitOf = (windowId: string) => ({ windowId, visitedAt: THEN, method: 'manual' });
export const bookmarkOf = (sourceId: string) => ({ sourceId, createdAt: THEN });
