export * from './importLink';
export * from './recommendationMail';
export * from './shareMail';
export * from './sharePayload';
