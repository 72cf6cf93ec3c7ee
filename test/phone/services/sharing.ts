import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { createExportEnvelope, createExportRoute } from '@tracker/core/transfer';
import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { Share } from 'react-native';
import { createDeviceFileSharer } from '../../../apps/mobile/src/platform/file-sharer.ts';
import { launchAppAsMember, pressControl } from '../support/app.tsx';
import { startBackend } from '../support/backend.ts';
import { sharing } from '../support/device.ts';
import { PROFILE, START_TIME } from '../support/fixtures.ts';
import { addHandlers, API_URL, handleRoute } from '../support/network.ts';

function getSharedFile() {
  return new File(String(sharing.shareAsync.mock.lastCall?.[0]));
}

describe('file sharing', () => {
  async function requestExport() {
    startBackend();
    const envelope = createExportEnvelope({
      profile: PROFILE,
      memberRecord: {},
      libraryKeys: new Set(),
      accountData: {},
      now: START_TIME,
    });
    addHandlers(handleRoute(createExportRoute, () => ({ ...envelope, titles: [] })));
    launchAppAsMember('/settings');
    await pressControl('button', /^Export/);
  }

  test('the export reaches the share sheet as a ZIP file', async () => {
    await requestExport();

    await waitFor(() => expect(sharing.shareAsync).toHaveBeenCalled());
    expect(getSharedFile().extension).toBe('.zip');
    expect(Object.keys(unzipSync(getSharedFile().bytesSync()))).toContainEqual(
      expect.stringMatching(/\.json$/),
    );
  });

  test('a failing share sheet is reported', async () => {
    sharing.shareAsync.mockRejectedValue(new Error('Another share request is being processed'));

    await requestExport();

    expect(await screen.findByText('Something went wrong, try again')).toBeOnTheScreen();
    expect(sharing.shareAsync).toHaveBeenCalled();
  });

  test('a shared file stays readable until the next share', async () => {
    const sharer = createDeviceFileSharer();
    const file = { mimeType: 'application/zip', bytes: new Uint8Array([1]) };
    await sharer.shareFile({ ...file, name: 'first.zip' });
    const firstFile = getSharedFile();
    expect(firstFile.exists).toBe(true);

    await sharer.shareFile({ ...file, name: 'second.zip' });

    expect(firstFile.exists).toBe(false);
  });
});

describe('link sharing', () => {
  beforeEach(() => void startBackend());

  test('the invite link is part of the message, since Android ignores a separate URL', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    launchAppAsMember('/friends');

    await pressControl('button', /^Invite/);

    expect(share).toHaveBeenCalledWith({
      message: expect.stringContaining(`${API_URL}/member/${PROFILE.handle}`),
    });
  });

  test('a failing share sheet is reported', async () => {
    jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
    launchAppAsMember('/friends');

    await pressControl('button', /^Invite/);

    expect(await screen.findByText('Something went wrong, try again')).toBeOnTheScreen();
  });
});
