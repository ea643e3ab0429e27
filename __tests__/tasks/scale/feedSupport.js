import {ScaleFeed} from '../../../src/tasks/scale/ScaleFeed';
import {openWorkspace} from '../../support/farm';

/** A workspace with the feed as its only task. */
export async function openFeed(rig, options = {seed: true}) {
  const workspace = await openWorkspace(rig, options);
  const scale = new ScaleFeed(workspace);
  await scale.start();
  await rig.advance(6);
  return {...workspace, scale, live: scale.store.getState};
}

export async function edit({database, scale}, table, id, changes) {
  await database.put(table, {...(await database.get(table, id)), ...changes});
  await scale.refresh();
}

export const addEquipment = (site, changes) =>
  edit(site, 'equipment', 'equipment', {
    id: 'other',
    name: 'Old drill',
    scaleId: null,
    ...changes,
  });

export const sessionOn = (equipmentId, deviceId) => ({
  id: 'session',
  equipmentId,
  deviceId,
  fieldId: 'field',
  state: 'paused',
  delivery: false,
  startedAt: 0,
  finishedAt: null,
  lat: null,
  lon: null,
  measuredAreaHa: null,
  typedAreaHa: null,
  flags: [],
  pauses: [],
  measured: null,
});
