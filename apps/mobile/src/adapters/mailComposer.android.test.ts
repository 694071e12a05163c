import Share from 'react-native-share';
import { mailComposer } from './mailComposer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./storage/attachmentCache', () => ({
  copyAttachmentsToCache: async () => ['file:///cache/Pier.jpg'],
}));

it('opens the chooser with the cached attachments', async () => {
  const attachments = [{ uri: 'file:///photos/1.jpg', fileName: 'Pier.jpg' }];

  await mailComposer.composeMail({ subject: 'Pier', body: 'Route', attachments });

  expect(Share.open).toHaveBeenCalledWith({
    subject: 'Pier',
    message: 'Route',
    urls: ['file:///cache/Pier.jpg'],
    failOnCancel: false,
  });
});

it('omits urls without attachments', async () => {
  await mailComposer.composeMail({ subject: 'Pier', body: 'Route', attachments: [] });

  expect(jest.mocked(Share.open).mock.lastCall[0]).not.toHaveProperty('urls');
});
