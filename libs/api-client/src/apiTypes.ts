import type { components, operations } from './generated/schema';

type Schemas = components['schemas'];

export type AddressResult = Schemas['GeocodeResult'];
export type GeocodeResponse = Schemas['GeocodeResponse'];

export type ErrorBody = Schemas['ApiError'];
export type ErrorCode = Schemas['ErrorCode'];

export type Session = Schemas['Session'];
export type CodeRequest = Schemas['CodeRequest'];
export type VerifyRequest = Schemas['VerifyRequest'];

export type SyncPage = Schemas['SyncPage'];
export type RemoteLocation = Schemas['Location'];
export type RemoteCategory = Schemas['Category'];
export type RemotePhoto = Schemas['Photo'];
export type Tombstone = Schemas['Deletion'];

export type LocationWrite = Schemas['LocationWrite'];
export type CategoryWrite = Schemas['CategoryWrite'];
export type DeletionWrite = operations['deleteLocation']['parameters']['query'];
export type LocationConflict = Schemas['LocationConflict'];
export type CategoryConflict = Schemas['CategoryConflict'];
export type CategoryWriteConflict = Schemas['CategoryWriteConflict'];

export type ChangeNotice = Schemas['ChangeNotice'];
export type SocketAuthentication = Schemas['SocketAuthentication'];
