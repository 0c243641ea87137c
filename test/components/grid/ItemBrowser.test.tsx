import { NavigationContainer } from '@react-navigation/native';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { editItem } from '@/catalog/items';
import { saveEdits } from '@/catalog/writeRecords';
import * as itemLabels from '@/components/items/itemLabels';
import { ItemBrowser } from '@/components/grid/ItemBrowser';
import { AppRuntimeProvider } from '@/hooks/AppRuntimeProvider';
import { createAppRuntime } from '@/hooks/appRuntime';
import { endSelection, startSelection } from '@/store/selection';
import { buildItem } from '../../fakes/records';
import { createTestServices } from '../../fakes/services';

const QUERY = { scope: { kind: 'all' }, sort: 'name' };

let runtime;

async function renderGrid() {
  runtime = await createAppRuntime(await createTestServices(), {
    onError: message => {
      throw new Error(message);
    },
  });
  const items = ['bracket', 'gear', 'hook'].map(name => buildItem({ name }));
  await runtime.catalog.write(tx => saveEdits(tx, 'item', items));
  render(
    <GestureHandlerRootView>
      <AppRuntimeProvider runtime={runtime}>
        <NavigationContainer>
          <ItemBrowser query={QUERY} />
        </NavigationContainer>
      </AppRuntimeProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(await screen.findByTestId('grid'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await screen.findByText('hook');
  return items;
}

/** Every render of a card labels its item once, so the calls count the renders. */
function recordCardRenders() {
  const spy = jest.spyOn(itemLabels, 'describeItem');
  return () => spy.mock.calls.map(([item]) => item.name);
}

afterEach(() => {
  jest.restoreAllMocks();
  cleanup();
  runtime.queryClient.clear();
  endSelection();
});

it('re-renders only the edited card', async () => {
  const items = await renderGrid();
  const listRenderedNames = recordCardRenders();

  await act(() => editItem(runtime.catalog, items[1].id, { rating: 4 }));
  await screen.findByLabelText(/^gear, STL, 4 of 5 stars/);

  expect(listRenderedNames()).toEqual(['gear']);
});

it('re-renders only the toggled card in select mode', async () => {
  await renderGrid();
  act(() => startSelection('all'));
  const listRenderedNames = recordCardRenders();

  fireEvent.press(screen.getByRole('checkbox', { name: /^hook/ }));

  expect(listRenderedNames()).toEqual(['hook']);
});
