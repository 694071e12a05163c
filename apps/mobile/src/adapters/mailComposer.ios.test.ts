import Share from 'react-native-share';
import { mailComposer } from './mailComposer';

jest.mock('react-native-share', () => ({
  open: jest.fn(),
  shareSingle: jest.fn(),
  Social: { Email: 'email' },
}));
jest.mock('./storage/attachmentCache', () => ({
  copyAttachmentsToCache: async () => ['file:///cache/Pier.jpg'],
}));

it('opens the Mail composer with the cached attachments', async () => {
  const attachments = [{ uri: 'file:///photos/1.jpg', fileName: 'Pier.jpg' }];

  await mailComposer.composeMail({ subject: 'Pier', body: 'Route', attachments });

  expect(Share.shareSingle).toHaveBeenCalledWith({
    social: 'email',
    subject: 'Pier',
    message: 'Route',
    urls: ['file:///cache/Pier.jpg'],
    type: 'image/jpeg',
  });
});

it('opens the share sheet if Mail has no account', async () => {
  jest
    .mocked(Share.shareSingle)
    .mockRejectedValueOnce(new Error('Mail services are not available.'));

  await mailComposer.composeMail({ subject: 'Pier', body: 'Route', attachments: [] });

  expect(Share.open).toHaveBeenCalledWith({
    subject: 'Pier',
    message: 'Route',
    failOnCancel: false,
  });
});
