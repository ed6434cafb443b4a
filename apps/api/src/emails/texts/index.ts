import type { Language } from '@garbi/shared';
import { ca } from './ca';
import type { EmailTexts } from './email-texts';
import { en } from './en';
import { es } from './es';

export const EMAIL_TEXTS: Record<Language, EmailTexts> = { es, ca, en };
