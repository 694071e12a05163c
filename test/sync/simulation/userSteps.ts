import { isSameCategoryName } from '@pinfold/domain';
import {
  deleteCategory,
  deleteLocations,
  undoLastChange,
  updateCategories,
  updateLocation,
} from '@pinfold/features/catalog';
import type { TestDevice } from '../testDevice';
import type { EditLog } from './editLog';
import type { Step } from './history';

type EditStep = Extract<Step, { kind: 'createLocation' | 'editLocation' }>;

/** No record or one. Sorted by id, so that an index means the same record on every device. */
function selectRecordAt<Stored extends { id: string }>(records: readonly Stored[], index: number) {
  const sortedRecords = [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
  return records.length === 0 ? [] : [sortedRecords[index % records.length]!];
}

async function buildEdit(device: TestDevice, { categoryIndex, hasNewCover }: EditStep) {
  const [category] =
    categoryIndex === null ? [] : selectRecordAt(device.getCategories(), categoryIndex);
  return {
    ...(category && { categoryId: category.id }),
    ...(hasNewCover && { cover: await device.createCover() }),
  };
}

function isNameUnused(device: TestDevice, name: string) {
  return !device.getCategoryNames().some((takenName) => isSameCategoryName(takenName, name));
}

export async function runUserStep(device: TestDevice, editLog: EditLog, step: Step) {
  const { catalog } = device;
  const [location] = 'index' in step ? selectRecordAt(device.getLocations(), step.index) : [];
  const [category] = 'index' in step ? selectRecordAt(device.getCategories(), step.index) : [];

  if (step.kind === 'createLocation') {
    const edit = await buildEdit(device, step);
    device.addLocation({ ...edit, infoText: editLog.appendEditId(null) });
  } else if (step.kind === 'editLocation' && location) {
    const edit = await buildEdit(device, step);
    const infoText = editLog.appendEditId(location.infoText);
    updateLocation(catalog, location.id, { ...edit, infoText });
  } else if (step.kind === 'deleteLocation' && location) {
    deleteLocations(catalog, [location.id]);
    editLog.deletedVersions.add(device.getLocation(location.id)!);
  } else if (step.kind === 'undo') {
    for (const { id } of device.getState().undoChange?.locations ?? []) {
      editLog.deletedVersions.delete(device.getLocation(id)!);
    }
    undoLastChange(catalog);
  } else if (step.kind === 'createCategory' && isNameUnused(device, step.name)) {
    device.addCategory(step.name);
  } else if (step.kind === 'renameCategory' && category && isNameUnused(device, step.name)) {
    updateCategories(catalog, [category.id], { name: step.name });
  } else if (step.kind === 'toggleCategory' && category) {
    updateCategories(catalog, [category.id], { isVisibleOnMap: !category.isVisibleOnMap });
  } else if (step.kind === 'deleteCategory' && category) {
    deleteCategory(catalog, category.id);
  }
}
