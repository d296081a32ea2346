import { INVITATION_CODE_LENGTH } from '@/constants/limits';

// Mail clients and messengers insert these to wrap or isolate long links.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const LINK = new RegExp(`invite(?:/|%2F)([\\w-]{${INVITATION_CODE_LENGTH}})(?![a-z0-9])`, 'i');

function findBareCode(text: string): string | undefined {
  const words = text.split(/[^\w-]+/);
  const candidates = [...new Set(words.filter((word) => word.length === INVITATION_CODE_LENGTH))];
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** The code in a web link, an app link, a bare code, or a message around one of them. */
export function parseInvitationCode(pastedText: string): string | null {
  const text = pastedText.replace(INVISIBLE_CHARACTERS, '');
  const unwrappedText = text.replace(/[\r\n]/g, '');
  return LINK.exec(text)?.[1] ?? LINK.exec(unwrappedText)?.[1] ?? findBareCode(text) ?? null;
}
