import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { shareSheet } from '@/services/device/share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('text is shared as the message, the only field that Android sends', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareSheet.shareText('https://example.com/invite/code');

  expect(Share.share).toHaveBeenCalledWith({ message: 'https://example.com/invite/code' });
});

test('a file is shared with its MIME type', async () => {
  await shareSheet.shareFile('file:///journal.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///journal.pdf', { mimeType: 'application/pdf' });
});
