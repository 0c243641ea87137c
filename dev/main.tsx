import { createRoot } from 'react-dom/client';
import { App } from '@/App';
import { createEngineClient } from '@/engineClient/engineClient';
import type { Services } from '@/platform/services';
import { adaptRenderer } from './preview/adaptRenderer';
import { DevicePanel } from './preview/DevicePanel';
import { IframeWebHost } from './preview/IframeWebHost';
import { InputDatePicker } from './preview/InputDatePicker';
import { openPreviewDevice } from './preview/previewDevice';

const query = new URLSearchParams(location.search);
adaptRenderer();

const device = await openPreviewDevice(
  query.get('device') ?? 'default',
  query.get('copyOf'),
);

const services: Services = {
  ...device.services,
  ...createEngineClient(device.services.fileAccess),
  WebHost: IframeWebHost,
  DatePicker: InputDatePicker,
};

if (query.get('catalog') === 'sample') {
  const { importSampleCatalog } =
    await import('./sampleCatalog/importSampleCatalog');
  await importSampleCatalog(services, device.fileSystem);
}

const launchLink = query.get('link');
if (launchLink) {
  device.services.incomingRequests.sendRequest({
    kind: 'link',
    url: launchLink,
  });
}

window.device = device;
createRoot(document.getElementById('root')!).render(
  <App services={services} />,
);
createRoot(document.getElementById('device-panel')!).render(
  <DevicePanel device={device} />,
);
