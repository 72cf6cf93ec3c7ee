import { beforeEach, expect, test, vi } from 'vitest';
import { createPhotoPicker } from '../../../../apps/mobile/src/platform/photo-picker.ts';

const imagePicker = vi.hoisted(() => ({
  requestMediaLibraryPermissionsAsync: vi.fn(),
  launchImageLibraryAsync: vi.fn(),
}));
vi.mock('expo-image-picker', () => imagePicker);

beforeEach(() => {
  imagePicker.requestMediaLibraryPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  imagePicker.launchImageLibraryAsync
    .mockReset()
    .mockResolvedValue({ canceled: true, assets: null });
});

test('the permission is requested only when a photo is picked', async () => {
  const picker = createPhotoPicker();
  expect(imagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  await picker.pickPhoto();
  expect(imagePicker.requestMediaLibraryPermissionsAsync).toHaveBeenCalledOnce();
});

test('a denied permission does not open the library', async () => {
  imagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await createPhotoPicker().pickPhoto()).toEqual({ status: 'denied' });
  expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('closing the library is a cancellation', async () => {
  expect(await createPhotoPicker().pickPhoto()).toEqual({ status: 'cancelled' });
});

test('a file that the picker cannot load is unreadable', async () => {
  imagePicker.launchImageLibraryAsync.mockRejectedValue(new Error('Unsupported file type'));
  expect(await createPhotoPicker().pickPhoto()).toEqual({ status: 'unreadable' });
});
