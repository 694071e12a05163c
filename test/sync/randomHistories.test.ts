import { CATEGORY_FIELD_NAMES, LOCATION_FIELD_NAMES, pickFields } from '@pinfold/domain';
import fc from 'fast-check';
import { historyArbitrary, type History } from './simulation/history';
import { runHistory } from './simulation/runHistory';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 150);
const SEED = Number(process.env.SYNC_HISTORY_SEED ?? 1);
const TIMEOUT_MS = 120_000 + HISTORY_COUNT * 1000;

jest.useFakeTimers();
// Without jitter, a seed reproduces its history.
jest.spyOn(Math, 'random').mockReturnValue(0);

function pickContent<Stored>(
  records: ReadonlyMap<string, Stored>,
  fieldNames: readonly (keyof Stored)[],
) {
  return Object.fromEntries(
    [...records].map(([id, record]) => [id, pickFields(record, fieldNames)]),
  );
}

async function checkHistory(history: History) {
  const { devices, account, editLog } = await runHistory(history);

  for (const device of devices) {
    const { locations, categories } = device.getState();
    const storedCoverIds = device
      .getLocations()
      .filter(({ id }) => device.readCoverMarker(id) !== undefined)
      .map(({ coverPhotoId }) => coverPhotoId);
    expect({
      status: device.getStatus().kind,
      locations: pickContent(locations, LOCATION_FIELD_NAMES),
      categories: pickContent(categories, CATEGORY_FIELD_NAMES),
      coverIds: storedCoverIds.sort(),
      lostEditIds: editLog.findLostEditIds(device.getLocations()),
    }).toEqual({
      status: 'upToDate',
      locations: pickContent(account.locations, LOCATION_FIELD_NAMES),
      categories: pickContent(account.categories, CATEGORY_FIELD_NAMES),
      coverIds: [...account.photoBytes.keys()].sort(),
      lostEditIds: [],
    });
  }
  expect({ falseCopies: editLog.falseCopyTexts, copies: editLog.copiedTexts }).toEqual({
    falseCopies: [],
    copies: [...new Set(editLog.copiedTexts)],
  });
}

it(
  'converges on three devices with no lost edit and no false or double conflict copy',
  () =>
    fc.assert(fc.asyncProperty(historyArbitrary, checkHistory), {
      seed: SEED,
      numRuns: HISTORY_COUNT,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
