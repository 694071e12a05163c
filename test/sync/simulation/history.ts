import fc from 'fast-check';

const DEVICE_COUNT = 3;

const HOUR_MS = 3_600_000;
// Small ranges make the devices pick the same records and names.
const index = fc.nat(2);
const categoryName = fc.constantFrom('France', 'france', 'France 2', 'Parks');

function defineStep<Kind extends string, Fields extends object>(
  weight: number,
  kind: Kind,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const model = { kind: fc.constant(kind), deviceIndex: fc.nat(DEVICE_COUNT - 1), ...fields };
  const arbitrary = fc.record(model, { noNullPrototype: true });
  return {
    weight,
    arbitrary: arbitrary as fc.Arbitrary<Fields & { kind: Kind; deviceIndex: number }>,
  };
}

const locationEdit = {
  categoryIndex: fc.option(index, { freq: 2 }),
  hasNewCover: fc.constantFrom(false, false, false, true),
};

const stepArbitrary = fc.oneof(
  defineStep(2, 'createLocation', locationEdit),
  defineStep(10, 'editLocation', { index, ...locationEdit }),
  defineStep(2, 'deleteLocation', { index }),
  defineStep(2, 'createCategory', { name: categoryName }),
  defineStep(2, 'renameCategory', { index, name: categoryName }),
  defineStep(2, 'toggleCategory', { index }),
  defineStep(1, 'deleteCategory', { index }),
  defineStep(2, 'undo', {}),
  defineStep(3, 'advanceTime', { durationMs: fc.constantFrom(400, 6000) }),
  defineStep(8, 'syncFully', {}),
  defineStep(5, 'syncLosingWriteResponses', {}),
  defineStep(5, 'syncPartly', { hopCount: fc.nat(6), index }),
  defineStep(2, 'timeOutRequests', { canStillArrive: fc.boolean() }),
  defineStep(1, 'syncUntilDiskIsFull', { writeCount: fc.nat(5) }),
  defineStep(2, 'restart', {}),
);

const deviceArbitrary = fc.record({
  clockSkewMs: fc.constantFrom(0, 0, -HOUR_MS, HOUR_MS, -9000 * HOUR_MS),
  hasLiveUpdates: fc.boolean(),
});

export const historyArbitrary = fc.record({
  devices: fc.array(deviceArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export type Step = ValueOf<typeof stepArbitrary>;
export type History = ValueOf<typeof historyArbitrary>;
