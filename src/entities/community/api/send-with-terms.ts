import { acceptCommunityTerms, toApiError } from '@/shared/api';
import { navigationRef } from '@/shared/navigation';
import { showDialog } from '@/shared/ui';

const TERMS_SUMMARY = [
  'Be decent. We don’t tolerate abuse, hate, sexual content, spam or other people’s personal details.',
  'Keep it real. No invented places, private land, closed tracks or culturally restricted sites.',
  'Moderators remove posts that break these rules, and can stop an account from posting.',
].join('\n\n');

/** Sends `request`. If the server requires the community terms, asks for them and sends it again. */
export async function sendWithTerms<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await request();
  } catch (error) {
    if (toApiError(error).code !== 'terms_required') throw error;
    const choice = await showDialog({
      title: 'Community terms',
      message: TERMS_SUMMARY,
      actions: [
        { value: 'accept', label: 'Agree and post' },
        { value: 'read', label: 'Read the full terms', variant: 'tonal' },
      ],
      cancelLabel: 'Not now',
    });
    if (choice === 'read') navigationRef.navigate('Terms');
    if (choice !== 'accept') throw error;
    await acceptCommunityTerms();
    return request();
  }
}
