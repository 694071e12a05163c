import type { PermissionName } from '@pinfold/services';
import { useRef, useState, type ReactElement } from 'react';
import { eraseDevice } from '../device/deviceStorage';
import type { BrowserServices } from '../device/openBrowserServices';
import { LatestMail } from './LatestMail';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['location', 'Deny location'],
  ['camera', 'Deny camera'],
  ['photoLibrary', 'Deny photo library'],
];

export function isDesktopWindow(): boolean {
  const query = '(min-width: 1000px) and (min-aspect-ratio: 3/2) and (not (pointer: coarse))';
  return window === window.top && matchMedia(query).matches;
}

interface CheckboxProps {
  label: string;
  onChange: (isChecked: boolean) => void;
}

function Checkbox({ label, onChange }: CheckboxProps): ReactElement {
  return (
    <label>
      <input type="checkbox" onChange={(event) => onChange(event.target.checked)} /> {label}
    </label>
  );
}

interface DesktopPreviewProps {
  appUrl: string;
  deviceName: string;
}

/** The app is in an iframe because react-native-web's Modal and Dimensions use the whole window. */
export function DesktopPreview({ appUrl, deviceName }: DesktopPreviewProps): ReactElement {
  const iframe = useRef<HTMLIFrameElement>(null);
  // Each load creates new stand-ins, so the controls are reset with it.
  const [loadCount, setLoadCount] = useState(0);
  const deviceQuery = `?device=${encodeURIComponent(deviceName)}`;

  function getServices(): BrowserServices {
    return (iframe.current?.contentWindow as Window).previewServices;
  }

  function setPermissionDenied(name: PermissionName, isDenied: boolean): void {
    getServices().permissions.statuses[name] = isDenied ? 'blocked' : 'granted';
    getServices().lifecycle.emitForeground();
  }

  async function reinstallApp(): Promise<void> {
    iframe.current?.remove();
    await eraseDevice(deviceName);
    location.assign(`/${deviceQuery}`);
  }

  return (
    <main className="desktop-preview">
      <iframe
        ref={iframe}
        title="Pinfold"
        src={appUrl}
        onLoad={() => setLoadCount(loadCount + 1)}
      />
      <aside key={loadCount}>
        <h1>Pinfold preview</h1>
        <p>Hold or right-click the map for a long press. Escape is Android’s back button.</p>
        <fieldset>
          <legend>Device “{deviceName}”</legend>
          <button onClick={() => location.assign(`/${deviceQuery}&seed=demo`)}>
            Load demo places
          </button>
          <button onClick={reinstallApp}>Erase this device</button>
          <a href={`/${deviceQuery}-2`} target="_blank">
            Open another device
          </a>
        </fieldset>
        <fieldset>
          <legend>Conditions</legend>
          <Checkbox
            label="Offline"
            onChange={(isOffline) => getServices().network.setState({ isOnline: !isOffline })}
          />
          <Checkbox
            label="Metered connection"
            onChange={(isMetered) => getServices().network.setState({ isMetered })}
          />
          {PERMISSION_LABELS.map(([name, label]) => (
            <Checkbox
              key={name}
              label={label}
              onChange={(isDenied) => setPermissionDenied(name, isDenied)}
            />
          ))}
        </fieldset>
        <form action={(form) => getServices().links.emitUrl(String(form.get('url')))}>
          <fieldset>
            <legend>Import link</legend>
            <input name="url" type="url" aria-label="Import link" required />
            <button>Open link</button>
          </fieldset>
        </form>
        <LatestMail />
      </aside>
    </main>
  );
}
