import { createFakePermissions } from '@pinfold/test/fakes';
import { createPermissionMonitor } from './createPermissionMonitor';

/** After this, `checkPermission` answers `undetermined`, as Android does for a refusal. */
async function refuseCameraOnAndroid() {
  const permissions = createFakePermissions();
  const monitor = createPermissionMonitor(permissions);
  permissions.promptAnswers.camera = 'blocked';
  await monitor.requestPermission('camera');
  permissions.statuses.camera = 'undetermined';
  return { permissions, monitor };
}

it('keeps a refusal when a check answers undetermined', async () => {
  const { monitor } = await refuseCameraOnAndroid();

  await monitor.refreshStatus('camera');

  expect(monitor.store.getState().camera).toBe('blocked');
});

it('ends a refusal when a check answers granted', async () => {
  const { permissions, monitor } = await refuseCameraOnAndroid();
  permissions.statuses.camera = 'granted';

  await monitor.refreshStatus('camera');

  expect(monitor.store.getState().camera).toBe('granted');
});

it('allows a new request after a visit to the system settings', async () => {
  const { monitor } = await refuseCameraOnAndroid();

  await monitor.openSystemSettings('camera');
  await monitor.refreshStatus('camera');

  expect(monitor.store.getState().camera).toBe('undetermined');
});

it('keeps a refusal that follows a visit to the system settings', async () => {
  const { permissions, monitor } = await refuseCameraOnAndroid();
  await monitor.openSystemSettings('camera');
  await monitor.requestPermission('camera');
  permissions.statuses.camera = 'undetermined';

  await monitor.refreshStatus('camera');

  expect(monitor.store.getState().camera).toBe('blocked');
});
