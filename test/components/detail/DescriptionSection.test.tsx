import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { DescriptionSection } from '@/components/detail/DescriptionSection';
import { createAppRuntime } from '@/hooks/appRuntime';
import { AppRuntimeContext } from '@/hooks/useAppRuntime';
import { buildItem } from '../../fakes/records';
import { createTestServices } from '../../fakes/services';

async function renderSection(fields) {
  const runtime = await createAppRuntime(await createTestServices(), {
    onError: jest.fn(),
  });
  render(
    <AppRuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <DescriptionSection
          item={{ ...buildItem(), status: 'ok', ...fields }}
        />
      </QueryClientProvider>
    </AppRuntimeContext>,
  );
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

it.each([
  ['none', 'No description yet'],
  ['pending', 'Describing…'],
  ['done', 'Made on your device'],
  ['failed', 'Not available on this device'],
])('shows descriptionState %s as "%s"', async (descriptionState, expected) => {
  await renderSection({ descriptionState });

  expect(screen.getByText(expected)).toBeVisible();
});

it('attributes an edited description to the user', async () => {
  await renderSection({
    descriptionState: 'done',
    description: 'My own words',
    isDescriptionEdited: true,
  });

  expect(screen.getByText('Edited by you')).toBeVisible();
});

it('does not offer Regenerate for a missing file', async () => {
  await renderSection({ descriptionState: 'done', status: 'missing' });

  expect(screen.queryByRole('button')).toBeNull();
});
