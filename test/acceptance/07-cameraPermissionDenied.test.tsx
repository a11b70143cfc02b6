import { screen } from 'expo-router/testing-library';
import { SCANNER_TEST_ID } from '@/test/fakes/inputServices';
import { createFakeServices } from '@/test/fakes/services';
import { pressControl, renderApp } from '@/test/support/renderApp';

test('explains a denied camera permission and offers Open Settings', async () => {
  const services = createFakeServices();
  services.camera.getPermission.mockResolvedValue('denied');
  await renderApp(services);

  await pressControl('Scan Code');
  await pressControl('Open Settings');

  expect(screen.getByText(/uses the camera only to read barcodes/)).toBeOnTheScreen();
  expect(screen.queryByTestId(SCANNER_TEST_ID)).toBeNull();
  expect(services.camera.openSettings).toHaveBeenCalledTimes(1);
});
