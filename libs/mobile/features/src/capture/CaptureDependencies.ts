import type { AppServices } from '@pinfold/services';
import type { PermissionMonitor } from '../permissions';
import type { CoverFiles } from '../photos';

export interface CaptureDependencies {
  services: Pick<AppServices, 'imagePicker' | 'permissions' | 'photoFiles' | 'positionProvider'>;
  coverFiles: CoverFiles;
  permissionMonitor: PermissionMonitor;
}
