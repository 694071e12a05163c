import type { PointOfInterest } from '@pinfold/services';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getMap, openTab, pressButton, renderApp, type RenderAppOptions } from '../render';

export const DRAFT_POSITION = { latitude: 45.5, longitude: 10.25 };

export async function openDraftEditor(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await act(async () => fireEvent(getMap(), 'longPress', DRAFT_POSITION));
  return app;
}

export async function openPrefilledEditor(fields: Partial<PointOfInterest>) {
  const app = await renderApp();
  const pointOfInterest = { name: 'Kiosk', coordinates: DRAFT_POSITION, ...fields };
  fireEvent(getMap(), 'pointOfInterestPress', pointOfInterest);
  await pressButton('Add to my locations');
  return app;
}

/** Edits the stored location that is named "Harbour Café". */
export async function openStoredEditor(options: RenderAppOptions) {
  const app = await renderApp(options);
  await openTab('Last Added');
  await pressButton(/Harbour Café/);
  await pressButton('Edit');
  return app;
}

export async function openAddMenu(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await pressButton('Add a place');
  return app;
}

export async function fillField(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Presses Save, and waits for Detail. */
export async function saveLocation() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Delete place' });
}
