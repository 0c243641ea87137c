import { createRejection, nativeModules } from './support/nativeModules';
import { createDescriptionGenerator } from '@/platform/device/descriptionGenerator';

const native = nativeModules.ImageDescriberIOS;
const thumbnail = { pngBase64: 'iVBORw==', thumbnailHash: '1' };
const generator = createDescriptionGenerator({
  generateDescription: async () => 'From the engine.',
});

it('prefers the system model', async () => {
  native.describeImage.mockResolvedValue(' A spur gear.\n');
  expect(await generator.generateDescription('1', thumbnail)).toBe(
    'A spur gear.',
  );
});

it('uses the engine when the device has no image model', async () => {
  native.describeImage.mockResolvedValue(undefined);
  expect(await generator.generateDescription('1', thumbnail)).toBe(
    'From the engine.',
  );
});

it('uses the engine when the system model fails', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  native.describeImage.mockRejectedValue(createRejection('generationFailed'));
  expect(await generator.generateDescription('1', thumbnail)).toBe(
    'From the engine.',
  );
});

it('uses the engine for a model without a thumbnail', async () => {
  expect(await generator.generateDescription('1', null)).toBe(
    'From the engine.',
  );
});
