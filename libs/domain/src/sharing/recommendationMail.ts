import { buildLandingPageUrl } from './importLink';

export function buildRecommendationMail(linkOrigin: string): { subject: string; body: string } {
  return {
    subject: 'Try Pinfold, a private album of places',
    body: [
      'I keep my favourite places in Pinfold. It works offline and tracks nobody, and once you have it you can save the places I send you.',
      `Get it here:\n${buildLandingPageUrl(linkOrigin)}`,
    ].join('\n\n'),
  };
}
