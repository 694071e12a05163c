import type { ComponentType } from 'react';
import type { AppLifecycle, Clipboard, Haptics, Links, NetworkMonitor } from './device';
import type { ImageDropTargetProps, ImagePicker, ImageResizer, PhotoFiles } from './images';
import type { KeyValueStore } from './keyValueStore';
import type { MailComposer } from './mailComposer';
import type { MapMarkerProps, MapViewProps } from './map';
import type { Permissions } from './permissions';
import type { PositionProvider } from './position';

export interface AppConfig {
  /** The origin of import links, such as `https://links.example.com`. */
  linkOrigin: string;
  appVersion: string;
}

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface AppServices {
  config: AppConfig;
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  ImageDropTarget: ComponentType<ImageDropTargetProps>;
  keyValueStore: KeyValueStore;
  /** Opens the encrypted store for the token and `deviceId`. Rejects if the keychain is locked. */
  openSecureStore: () => Promise<KeyValueStore>;
  photoFiles: PhotoFiles;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  positionProvider: PositionProvider;
  permissions: Permissions;
  mailComposer: MailComposer;
  clipboard: Clipboard;
  links: Links;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  haptics: Haptics;
}
