/** What a scenario needs from a server: HTTP, and the arrangements that HTTP cannot make. */
import type { Invitation } from '@/types/api';

export interface User {
  id: string;
  email: string;
  password: string;
  token: string;
}

export interface Client extends User {
  linkId: string;
  psychologist: User;
}

export interface ClientOptions {
  psychologist?: User;
  alias?: string;
  consented?: boolean;
  emailConfirmed?: boolean;
}

export const PSYCHOLOGIST_NAME = 'Dra. Helena Prado';
/** Long ago, so that scenarios can write entries with fixed timestamps. */
export const CONSENTED_AT = '2025-01-01T12:00:00Z';

export interface Arrangements {
  /** Creates a psychologist named `PSYCHOLOGIST_NAME`. */
  createPsychologist(): Promise<User>;
  /** By default the client consented at `CONSENTED_AT` and confirmed the e-mail address. */
  createClient(options?: ClientOptions): Promise<Client>;
  createInvitation(psychologist: User, options?: { ageDays?: number }): Promise<Invitation>;
  /** Publishes a new consent version and returns its label. */
  publishConsentVersion(): string;
  /** Returns the code of the only message to `email`. */
  readMailedCode(email: string): Promise<string>;
}

type Caller = Pick<User, 'token'> | null;

export function createRequestSender(baseUrl: string) {
  /** `route` is a method and a path, such as `GET /account`. */
  return async function sendRequest(
    caller: Caller,
    route: string,
    body?: object,
    headers: Record<string, string> = {},
  ) {
    const [method, path] = route.split(' ');
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(caller && { Authorization: `Bearer ${caller.token}` }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: JSON.parse((await response.text()) || 'null'),
    };
  };
}

export type Api = Arrangements & { send: ReturnType<typeof createRequestSender> };
export type ApiResponse = Awaited<ReturnType<Api['send']>>;
