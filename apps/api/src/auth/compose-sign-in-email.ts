import { SIGN_IN_LINK_MINUTES } from '@garbi/shared';
import type { AppConfig } from '../config/app-config';
import type { SignInLinkRow } from '../database/schema';
import type { EmailContent } from '../emails/email-content';
import { EMAIL_TEXTS } from '../emails/texts';
import { addTokenParameter } from './add-token-parameter';

export type LinkRecipient = Pick<SignInLinkRow, 'audience' | 'email' | 'language'>;

function composeStaffEmail(url: URL): EmailContent {
  return {
    subject: 'Your sign-in link for the Garbí back office',
    title: 'Sign in to the',
    titleAccent: 'back office',
    paragraphs: [
      `Open this link in the browser where you work. It works once and expires in ${SIGN_IN_LINK_MINUTES} minutes.`,
    ],
    action: { label: 'Sign in to the back office', url },
    note: EMAIL_TEXTS.en.signInLink.note,
  };
}

export function composeSignInEmail(recipient: LinkRecipient, token: string, config: AppConfig): EmailContent {
  if (recipient.audience === 'staff') {
    return composeStaffEmail(addTokenParameter(`${config.backOfficeUrl}/sign-in/verify`, token));
  }
  const { signInLink, labels } = EMAIL_TEXTS[recipient.language];
  // Mail clients remove links with a custom scheme, so the link opens a page that leads to the app.
  const url = addTokenParameter(`${config.publicUrl}/auth/open`, token);
  return { ...signInLink, action: { label: labels.signIn, url } };
}
