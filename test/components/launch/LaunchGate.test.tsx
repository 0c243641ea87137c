import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { LaunchGate } from '@/components/launch/LaunchGate';
import { createTestServices } from '../../fakes/services';

async function renderFailingLaunch() {
  const services = await createTestServices();
  const hideSplash = jest.spyOn(services.splashScreen, 'hideSplash');
  jest
    .spyOn(services.keyValueStorage, 'getItem')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  render(
    <LaunchGate services={services}>
      <Text>Catalog</Text>
    </LaunchGate>,
  );
  await screen.findByText('Your catalog didn’t open');
  return { hideSplash };
}

it('hides the splash screen when the launch fails', async () => {
  const { hideSplash } = await renderFailingLaunch();

  expect(hideSplash).toHaveBeenCalled();
});

it('opens the catalog on "Try again" after a failed launch', async () => {
  await renderFailingLaunch();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Catalog')).toBeTruthy();
});
